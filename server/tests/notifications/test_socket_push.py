"""The production push sender, from the outbox to a real socket."""

import asyncio
import json
from dataclasses import replace
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.api_user import sign_in
from dev.processes import poll_until
from portone.events.publisher import publish_change
from portone.notifications.models import PendingPushModel
from portone.notifications.pending_pushes import PUSH_LIFETIME
from portone.notifications.push import SocketPushSender
from portone.notifications.tasks import purge_pending_pushes, send_due_pushes
from tests.support.inbox import get_push_token
from tests.support.profiles import SUPPLIER_PROFILE
from tests.support.sockets import TIMEOUT_SECONDS, receive_event, terminate_listener

OFFER_TITLE = "Urgent job: Plumbing at Condominio Aurora"
CANCELLATION_TITLE = "Cancelled: Plumbing at Condominio Aurora"


@pytest.fixture
def sender(runtime, clock):
    return SocketPushSender(runtime.engine, clock)


@pytest.fixture
def sweep_outbox(runtime, sender):
    return lambda: send_due_pushes(replace(runtime, services=replace(runtime.services, push_sender=sender)))


@pytest.fixture
async def pushed_job(offered_job, sweep_outbox):
    """An offer whose push was sent while the supplier had no socket."""
    await sweep_outbox()
    return offered_job


@pytest.fixture
async def offer_messages(runtime, offered_job):
    """The batch that the worker passes to its sender for `offered_job`."""
    await send_due_pushes(runtime)
    return runtime.services.push_sender.messages


@pytest.fixture
def receive_titles(runtime):
    async def receive_titles(socket, user):
        """Return the titles of the push messages that precede a marker event, which is published now."""
        marker_id = uuid4()
        async with runtime.begin_transaction() as transaction:
            await publish_change(transaction, [user.id], [], marker_id)
        events = []
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while (event := json.loads(await socket.recv())).get("jobId") != str(marker_id):
                events.append(event)
        return [event["title"] for event in events if event["type"] == "push"]

    return receive_titles


@pytest.fixture
def receive_replayed_titles(open_socket, receive_titles):
    async def receive_replayed_titles(user):
        async with open_socket(user) as socket:
            return await receive_titles(socket, user)

    return receive_replayed_titles


async def count_pending_pushes(runtime, job):
    async with runtime.begin_read() as transaction:
        return len(await transaction.fetch_all(select(PendingPushModel).where(PendingPushModel.job_id == job["id"])))


async def acknowledge_next_push(runtime, socket, job):
    expected_count = await count_pending_pushes(runtime, job) - 1
    await socket.send(json.dumps({"type": "ack", "id": (await receive_event(socket, "push"))["id"]}))

    async def is_deleted():
        return await count_pending_pushes(runtime, job) <= expected_count

    await poll_until(is_deleted, "the acknowledged push to be deleted")


async def test_push_reaches_an_open_socket(open_socket, supplier, offered_job, sweep_outbox, receive_titles):
    async with open_socket(supplier) as socket:
        assert await receive_titles(socket, supplier) == []

        await sweep_outbox()

        push = await receive_event(socket, "push")
    assert (push["title"], push["jobId"]) == (OFFER_TITLE, offered_job["id"])


async def test_push_sent_without_a_socket_arrives_after_ready(supplier, pushed_job, receive_replayed_titles):
    assert await receive_replayed_titles(supplier) == [OFFER_TITLE]


async def test_push_whose_signal_the_listener_missed_arrives_after_ready(
    runtime, open_socket, supplier, offered_job, sweep_outbox, receive_titles, monkeypatch
):
    monkeypatch.setattr("portone.notifications.push.publish_event", AsyncMock())
    async with open_socket(supplier) as socket:
        assert await receive_titles(socket, supplier) == []
        await sweep_outbox()

        await terminate_listener(runtime)

        assert (await receive_event(socket, "push"))["title"] == OFFER_TITLE


async def test_unacknowledged_push_is_repeated_with_the_same_id(open_socket, supplier, pushed_job):
    async with open_socket(supplier) as socket:
        first_push = await receive_event(socket, "push")

    async with open_socket(supplier) as socket:
        assert await receive_event(socket, "push") == first_push


async def test_unacknowledged_push_is_not_repeated_on_the_same_socket(
    open_socket, admin, supplier, pushed_job, sweep_outbox, receive_titles
):
    async with open_socket(supplier) as socket:
        await receive_event(socket, "push")

        await admin.post_action(pushed_job, "cancel")
        await sweep_outbox()

        assert await receive_titles(socket, supplier) == [CANCELLATION_TITLE]


async def test_acknowledged_push_is_not_repeated(runtime, open_socket, supplier, pushed_job, receive_replayed_titles):
    async with open_socket(supplier) as socket:
        await acknowledge_next_push(runtime, socket, pushed_job)

    assert await receive_replayed_titles(supplier) == []


async def test_acknowledgement_leaves_the_push_of_another_device(
    runtime, client, open_socket, supplier, offered_job, sweep_outbox, receive_replayed_titles
):
    tablet = await sign_in(client, supplier.email)
    await tablet.put("/me/push-token", pushToken=f"tablet-of-{supplier.email}")
    await sweep_outbox()

    async with open_socket(supplier) as socket:
        await acknowledge_next_push(runtime, socket, offered_job)

    assert await receive_replayed_titles(tablet) == [OFFER_TITLE]


@pytest.mark.parametrize("message", ['{"type": "ack", "id": 1}', "{}", "text", b"bytes"])
async def test_invalid_acknowledgement_is_ignored(runtime, open_socket, supplier, pushed_job, message):
    async with open_socket(supplier) as socket:
        await socket.send(message)

        await acknowledge_next_push(runtime, socket, pushed_job)

    assert await count_pending_pushes(runtime, pushed_job) == 0


async def test_cancellation_is_replayed_after_its_offer(
    admin, supplier, offered_job, sweep_outbox, receive_replayed_titles
):
    await admin.post_action(offered_job, "cancel")

    await sweep_outbox()

    assert await receive_replayed_titles(supplier) == [OFFER_TITLE, CANCELLATION_TITLE]


async def test_expired_push_is_not_replayed(supplier, pushed_job, clock, receive_replayed_titles):
    clock.set_time(clock.get_time() + PUSH_LIFETIME)

    assert await receive_replayed_titles(supplier) == []


async def test_push_is_not_replayed_after_notifications_are_disabled(supplier, pushed_job, receive_replayed_titles):
    await supplier.put("/me", **SUPPLIER_PROFILE, notificationsEnabled=False)

    assert await receive_replayed_titles(supplier) == []


async def test_push_is_replayed_to_neither_account_after_its_device_changes_account(
    supplier, pushed_job, create_supplier, receive_replayed_titles
):
    other_supplier = await create_supplier()

    await other_supplier.put("/me/push-token", pushToken=get_push_token(supplier.email))

    assert (await receive_replayed_titles(supplier), await receive_replayed_titles(other_supplier)) == ([], [])


async def test_sign_out_deletes_the_pending_pushes(runtime, supplier, pushed_job):
    await supplier.post("/auth/sign-out")

    assert await count_pending_pushes(runtime, pushed_job) == 0


async def test_purge_deletes_only_expired_pushes(runtime, admin, building, supplier, pushed_job, sweep_outbox, clock):
    clock.set_time(clock.get_time() + PUSH_LIFETIME)
    recent_job = await admin.create_job(building, supplier)
    await sweep_outbox()

    await purge_pending_pushes(runtime)

    assert [await count_pending_pushes(runtime, job) for job in (pushed_job, recent_job)] == [0, 1]


async def test_repeated_batch_is_stored_once(runtime, sender, offered_job, offer_messages):
    await sender.send_messages(offer_messages)
    await sender.send_messages(offer_messages)

    assert await count_pending_pushes(runtime, offered_job) == 1


async def test_sign_out_during_a_sweep_does_not_fail_the_batch(runtime, sender, supplier, offered_job, offer_messages):
    await supplier.post("/auth/sign-out")

    await sender.send_messages(offer_messages)

    assert await count_pending_pushes(runtime, offered_job) == 0
