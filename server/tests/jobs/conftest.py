import pytest

from portone.jobs.tasks import process_due_offers


@pytest.fixture
def sweep_after(runtime, clock, inbox):
    async def sweep_after(**duration):
        """Empty the inbox, advance the clock by `duration` and run the offer timers."""
        await inbox.clear()
        clock.advance_time(**duration)
        await process_due_offers(runtime)

    return sweep_after
