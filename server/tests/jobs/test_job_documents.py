"""PostgreSQL renders job responses, so FastAPI does not check them against their schemas."""

import pytest

from dev.sample_files import draw_pipe_photo, render_duvri
from portone.jobs.schemas import Job, JobSummary


@pytest.fixture
async def full_job(admin, building, supplier, create_linked_supplier):
    """An active job in which every nested object is present."""
    version = await admin.add_duvri(building, render_duvri())
    file_key = await admin.upload_file("photo", draw_pipe_photo(is_leaking=True))
    backup = await create_linked_supplier()
    job = await admin.create_job(building, supplier, fileKeys=[file_key], fallbackSupplierIds=[backup.id])
    await supplier.post_action(job, "accept", arrivalMinutes=30)
    await supplier.post_action(job, "duvri-acknowledgements", duvriVersionId=version["id"])
    await supplier.post_action(job, "updates", status="started")
    await supplier.add_report_line(job, kind="labour", date="2027-01-10", hours=2.5)
    await supplier.submit_statement(job)
    await admin.post_action(job, "statement/return", revision=1, comment="Check the hours.")
    await supplier.scan_code(job, building)
    return job


@pytest.fixture(params=["admin", "supplier"])
def user(request, admin, supplier):
    return {"admin": admin, "supplier": supplier}[request.param]


def serialize_as(model, body):
    return model.model_validate(body).model_dump(mode="json", by_alias=True)


async def test_detail_of_a_full_job_matches_its_schema(user, full_job):
    body = await user.get_job(full_job)

    assert body == serialize_as(Job, body)


async def test_detail_of_a_new_offer_matches_its_schema(user, offered_job):
    body = await user.get_job(offered_job)

    assert body == serialize_as(Job, body)


async def test_list_item_matches_its_schema(user, full_job):
    (body,) = (await user.get("/jobs"))["items"]

    assert body == serialize_as(JobSummary, body)


async def test_text_that_looks_like_json_stays_text(admin, building, supplier):
    text = '"}],"nextCursor":"x\\ +00:00\n'
    await admin.create_job(building, supplier, damageDescription=f"{text}.")

    (body,) = (await admin.get("/jobs"))["items"]

    assert body["damageDescription"] == f"{text}."
