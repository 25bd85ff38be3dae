import pytest

from dev.databases import create_scratch_database
from portone.migrate import upgrade_database


@pytest.fixture
def empty_database_url():
    with create_scratch_database() as url:
        yield url


@pytest.fixture
def isolated_database_url(empty_database_url):
    """A migrated database for a test whose own processes or faults must not reach the other tests' database."""
    upgrade_database(empty_database_url)
    return empty_database_url
