"""Counts the rows that a job search reads in a reduced benchmark data set."""

import pytest
from sqlalchemy import select, text

from benchmarks.dataset import LARGE_ADMIN_EMAIL, DatasetSize, create_dataset
from portone.accounts.models import Role, UserModel
from portone.accounts.sessions import Caller, Context
from portone.core.clock import SystemClock
from portone.core.database import begin_transaction, create_unpooled_engine
from portone.core.paging import PageRequest
from portone.jobs.listing import JobFilter, list_jobs

SIZE = DatasetSize(20, 8000, large_building_count=100, large_job_count=4000, large_open_job_count=20)
COUNT_READ_JOBS = text("SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'jobs'")


@pytest.fixture(scope="module")
def engine():
    with create_dataset(SIZE) as dataset:
        yield create_unpooled_engine(dataset.database_url)


@pytest.fixture
async def context(engine):
    async with begin_transaction(engine, SystemClock()) as transaction:
        admin = await transaction.fetch_one(select(UserModel.id).where(UserModel.email == LARGE_ADMIN_EMAIL))
        yield Context(transaction.connection, transaction.now, Caller(admin.id, admin.id, Role.ADMIN))


async def search_jobs(context, search, limit=10, cursor=None):
    return await list_jobs(context, JobFilter(None, None, None, search), PageRequest(limit, cursor))


@pytest.mark.parametrize(
    "search",
    [
        pytest.param("etnea", id="common_among_other_administrators"),
        pytest.param("condotta", id="begins_like_a_common_word"),
        pytest.param("reported by flat", id="in_every_job"),
    ],
)
async def test_search_reads_less_than_half_of_the_administrators_jobs(context, search):
    await search_jobs(context, search)

    (row_count,) = await context.fetch_one(COUNT_READ_JOBS)
    assert row_count < SIZE.large_job_count / 2


async def test_pages_cover_recent_and_older_matches_exactly_once(context):
    pages = [await search_jobs(context, "reported", limit=300)]
    while pages[-1]["next_cursor"]:
        pages.append(await search_jobs(context, "reported", limit=300, cursor=pages[-1]["next_cursor"]))

    expected = await search_jobs(context, "", limit=SIZE.large_job_count)
    assert [job for page in pages for job in page["items"]] == expected["items"]
