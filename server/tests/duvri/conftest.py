import pytest

from dev.sample_files import render_duvri


@pytest.fixture
def publish_version(admin, building, clock):
    async def publish_version(file_name="DUVRI.pdf"):
        clock.advance_time(minutes=5)
        return await admin.add_duvri(building, render_duvri(file_name), file_name)

    return publish_version


@pytest.fixture
async def version(publish_version):
    return await publish_version()
