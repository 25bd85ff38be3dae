import asyncio
import json
from uuid import uuid4

from dev.sample_files import render_duvri
from tests.support.sockets import TIMEOUT_SECONDS, connect_events, receive_event
from tests.support.visits import request_scan


async def run_job(admin, supplier, building, other_building, clock):
    """Take one job from offer to closing, and return it with the supplier's responses."""
    version = await admin.add_duvri(building, render_duvri())
    job = await admin.create_job(building, supplier)
    responses = [
        await supplier.request_action(job, "accept"),
        await request_scan(supplier, job, other_building),
        await request_scan(supplier, job, building),
        await supplier.request_action(job, "duvri-acknowledgements", duvriVersionId=version["id"]),
        await request_scan(supplier, job, building),
        await supplier.request("GET", f"/jobs/{job['id']}"),
        await supplier.request("GET", "/visits/open"),
        await supplier.request_action(job, "updates", id=str(uuid4()), status="done"),
    ]
    clock.advance_time(hours=1)
    responses.append(await request_scan(supplier, job, building))
    statement = await supplier.submit_statement(job)
    await admin.post_action(job, "statement/approve", revision=statement["revision"])
    return job, responses


def find_leaks(texts, *buildings):
    secrets = ["qrToken", *(building["qrToken"] for building in buildings)]
    return [text for text in texts if any(secret in text for secret in secrets)]


async def test_no_response_to_a_supplier_contains_the_token(app, admin, supplier, building, other_building, clock):
    job, responses = await run_job(admin, supplier, building, other_building, clock)
    path_values = {"jobId": job["id"], "buildingId": building["id"], "linkId": uuid4(), "fileKey": uuid4()}
    for path, operations in app.openapi()["paths"].items():
        if "get" in operations:
            responses.append(await supplier.request("GET", f"{path.format(**path_values)}?month=2027-01"))
    responses.append(await supplier.request("POST", f"/buildings/{building['id']}/qr-token"))

    texts = [f"{response.headers} {response.text}" for response in responses]
    assert any(building["name"] in text for text in texts)
    assert find_leaks(texts, building, other_building) == []


async def test_no_event_push_or_mail_to_a_supplier_contains_the_token(
    admin, supplier, building, other_building, clock, inbox, server_address
):
    async with connect_events(server_address, supplier.token) as socket:
        await receive_event(socket, "ready")
        await run_job(admin, supplier, building, other_building, clock)
        replaced_building = await admin.post(f"/buildings/{building['id']}/qr-token")
        last_job = await admin.create_job(replaced_building, supplier)
        events = [await socket.recv()]
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while last_job["id"] not in events[-1]:
                events.append(await socket.recv())
    pushes = [push.model_dump_json() for push in await inbox.read_pushes(supplier)]
    mail_parts = [
        part.get_content()
        for message in await inbox.read_mail(supplier.email)
        for part in message.walk()
        if not part.is_multipart()
    ]

    assert any("visits" in json.loads(event).get("topics", []) for event in events)
    assert pushes
    assert mail_parts
    assert find_leaks([*events, *pushes, *mail_parts], building, other_building, replaced_building) == []
