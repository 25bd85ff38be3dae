import psycopg

from dev.databases import create_scratch_database
from dev.demo_data import seed_demo_data
from portone.migrate import upgrade_database


async def test_demo_data_is_seeded_once(tmp_path):
    with create_scratch_database() as database_url:
        upgrade_database(database_url)

        await seed_demo_data(database_url, tmp_path)
        await seed_demo_data(database_url, tmp_path)

        with psycopg.connect(database_url) as connection:
            statuses = [row[0] for row in connection.execute("SELECT status FROM jobs ORDER BY number")]
    assert statuses == ["closed", "closed", "submitted", "active", "active", "offered"]
