"""Requests go to one API instance and sockets to another, so every event here crosses PostgreSQL."""

import asyncio
import json
from uuid import uuid4

import pytest
import websockets
from sqlalchemy import delete

from dev.api_user import sign_in
from portone.accounts.models import SessionModel
from portone.events import router
from portone.events.hub import MAX_QUEUED_MESSAGES, READY_MESSAGE, EventHub, MessageQueue
from portone.events.schemas import Envelope
from tests.support.sockets import TIMEOUT_SECONDS, connect_events, receive_event, terminate_listener


async def get_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code


async def test_both_parties_get_the_change(open_socket, admin, supplier, building):
    async with open_socket(admin) as admin_socket, open_socket(supplier) as supplier_socket:
        job = await admin.create_job(building, supplier)

        for socket in (admin_socket, supplier_socket):
            event = await receive_event(socket, "change")
            assert event["jobId"] == job["id"]
            assert {"job", "jobs"} <= set(event["topics"])


async def test_uninvolved_user_gets_no_event(open_socket, admin, supplier, building, create_linked_supplier):
    other_supplier = await create_linked_supplier()
    async with open_socket(other_supplier) as socket:
        await supplier.post_action(await admin.create_job(building, supplier), "accept")
        own_job = await admin.create_job(building, other_supplier)

        # Events arrive in commit order, so any event of the first job would come first.
        assert (await receive_event(socket, "change"))["jobId"] == own_job["id"]


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"token": 1}', "{}", "text", b"bytes"])
async def test_invalid_first_message_closes_with_4401(server_address, message):
    async with websockets.connect(f"ws://{server_address}/events", proxy=None) as socket:
        await socket.send(message)

        assert await get_close_code(socket) == 4401


async def test_token_in_the_url_does_not_authenticate(server_address, admin, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.1)

    async with websockets.connect(f"ws://{server_address}/events?token={admin.token}", proxy=None) as socket:
        with pytest.raises(websockets.ConnectionClosed):
            await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS)

    assert socket.close_code == 1013


async def test_token_of_an_ended_session_closes_with_4401(server_address, admin):
    await admin.post("/auth/sign-out")

    async with connect_events(server_address, admin.token) as socket:
        assert await get_close_code(socket) == 4401


async def test_sign_out_closes_the_socket_of_that_session_only(open_socket, client, admin):
    second_session = await sign_in(client, admin.email)
    async with open_socket(admin) as socket, open_socket(second_session) as second_socket:
        await admin.post("/auth/sign-out")
        await second_session.create_building()

        assert await get_close_code(socket) == 4401
        assert "buildings" in (await receive_event(second_socket, "change"))["topics"]


async def test_events_resume_after_the_listener_loses_its_connection(open_socket, runtime, admin, supplier, building):
    async with open_socket(supplier) as socket:
        await terminate_listener(runtime)
        await receive_event(socket, "ready")
        job = await admin.create_job(building, supplier)

        assert (await receive_event(socket, "change"))["jobId"] == job["id"]


async def test_sign_out_that_the_listener_missed_still_closes_the_socket(open_socket, runtime, admin):
    async with open_socket(admin) as socket:
        async with runtime.begin_transaction() as transaction:
            await transaction.execute(delete(SessionModel).where(SessionModel.user_id == admin.id))
        await terminate_listener(runtime)

        assert await get_close_code(socket) == 4401


async def test_idle_socket_gets_pings(open_socket, admin, monkeypatch):
    monkeypatch.setattr(router, "PING_INTERVAL_SECONDS", 0.05)

    async with open_socket(admin) as socket:
        assert json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS)) == {"type": "ping"}


def test_backlog_of_a_slow_client_is_replaced_by_a_refetch():
    hub, queue, user_id = EventHub(), MessageQueue(), uuid4()

    with hub.subscribe(queue, user_id):
        for index in range(MAX_QUEUED_MESSAGES + 1):
            hub.dispatch_envelope(Envelope(recipient_ids=[user_id], message=str(index)).model_dump_json())

    assert [queue.get_nowait() for _ in range(queue.qsize())] == [READY_MESSAGE, str(MAX_QUEUED_MESSAGES)]
