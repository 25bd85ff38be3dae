"""The short form of `python -m benchmarks.faults`: it terminates connections where that one restarts PostgreSQL."""

from benchmarks.faults.deployment import run_deployment
from benchmarks.faults.faults import build_connection_loss, build_process_kill
from benchmarks.faults.run import FaultRun


async def test_no_write_or_notification_is_lost_under_faults(isolated_database_url, tmp_path):
    with run_deployment(isolated_database_url, tmp_path) as deployment:
        connection_loss = build_connection_loss(isolated_database_url)
        faults = [
            connection_loss,
            build_process_kill(deployment.apis[0]),
            connection_loss,
            build_process_kill(deployment.worker),
            connection_loss,
        ]

        report = await FaultRun(deployment, seed=1).run_faults(faults, workload_count=3)

    assert report.missing_rows == {}
    assert report.unexpected_rows == {}
    assert report.unreadable_file_keys == []
    assert report.undelivered_message_ids == set()
    assert report.socket_resumption_count >= report.socket_count
