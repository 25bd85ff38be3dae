import asyncio

import pytest


async def test_first_view_sets_the_seen_time(admin, supplier, offered_job, clock):
    clock.advance_time(minutes=1)
    await supplier.post_action(offered_job, "seen")
    clock.advance_time(minutes=1)
    await supplier.post_action(offered_job, "seen")

    assert (await admin.get_job(offered_job))["seenAt"] == "2027-01-10T21:01:00Z"


async def test_accept_needs_no_body(supplier, offered_job):
    response = await supplier.request("POST", f"/jobs/{offered_job['id']}/accept")

    assert (response.json()["status"], response.json()["arrivalAt"]) == ("active", None)


async def test_accept_records_the_arrival_estimate(supplier, offered_job):
    job = await supplier.post_action(offered_job, "accept", arrivalMinutes=30)

    assert job["arrivalAt"] == "2027-01-10T21:30:00Z"


async def test_repeated_accept_returns_the_first_result(supplier, offered_job, clock):
    first_result = await supplier.post_action(offered_job, "accept", arrivalMinutes=30)
    clock.advance_time(minutes=5)

    assert await supplier.post_action(offered_job, "accept", arrivalMinutes=30) == first_result


async def test_arrival_estimate_can_be_changed(admin, supplier, active_job):
    await supplier.put(f"/jobs/{active_job['id']}/arrival", arrivalMinutes=120)

    assert (await admin.get_job(active_job))["arrivalAt"] == "2027-01-10T23:00:00Z"


async def test_repeated_arrival_estimate_notifies_once(admin, supplier, active_job, inbox, clock):
    await inbox.clear()

    for _ in range(2):
        await supplier.put(f"/jobs/{active_job['id']}/arrival", arrivalMinutes=60)
        clock.advance_time(seconds=20)

    assert [push.title for push in await inbox.read_pushes(admin)] == ["Idraulica Ferri is arriving by 23:00"]


async def test_access_notes_are_hidden_in_the_offer(supplier, offered_job):
    assert (await supplier.get_job(offered_job))["accessNotes"] is None


async def test_access_notes_come_with_the_acceptance(active_job):
    assert active_job["accessNotes"] == "Cellar key is in box 4."


async def test_access_notes_are_hidden_again_once_the_job_ends(admin, supplier, active_job):
    await admin.post_action(active_job, "cancel")

    assert (await supplier.get_job(active_job))["accessNotes"] is None


async def test_decline_stores_the_reason(admin, supplier, offered_job):
    await supplier.post_action(offered_job, "decline", reason=" Too far away ")

    job = await admin.get_job(offered_job)
    assert (job["status"], job["declineReason"]) == ("declined", "Too far away")


@pytest.mark.parametrize("body", [{}, {"reason": ""}, {"reason": " \n "}])
async def test_decline_without_a_reason_leaves_the_job_offered(supplier, offered_job, body):
    response = await supplier.request_action(offered_job, "decline", **body)

    assert (response.status_code, (await supplier.get_job(offered_job))["status"]) == (422, "offered")


async def test_accept_after_cancel_says_what_happened(admin, supplier, offered_job):
    await admin.post_action(offered_job, "cancel")

    response = await supplier.request_action(offered_job, "accept")

    assert (response.status_code, response.json()["message"]) == (409, "This job was cancelled by the administrator.")


async def test_accept_racing_cancel_leaves_one_consistent_result(admin, building, supplier):
    for _ in range(20):
        job = await admin.create_job(building, supplier)

        acceptance, _ = await asyncio.gather(supplier.request_action(job, "accept"), admin.post_action(job, "cancel"))

        job = await admin.get_job(job)
        assert (job["status"], acceptance.status_code) == ("cancelled", 200 if job["acceptedAt"] else 409)


async def test_access_notes_must_not_be_kept_in_an_http_cache(supplier, active_job):
    assert (await supplier.request("GET", f"/jobs/{active_job['id']}")).headers["Cache-Control"] == "no-store"
