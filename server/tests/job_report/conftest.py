import pytest
from anyio import to_process, to_thread


@pytest.fixture
def render_in_thread(monkeypatch):
    """AnyIO ends its worker processes with each test, and starting one costs far more than rendering does."""
    monkeypatch.setattr(to_process, "run_sync", to_thread.run_sync)
