import asyncio
import hashlib
from uuid import uuid4

import pytest

from dev.sample_files import render_duvri
from tests.files.samples import create_pdf, create_pdf_of_size, create_word_document

MAX_DUVRI_BYTES = 30 * 1024 * 1024


def get_versions_path(building):
    return f"/buildings/{building['id']}/duvri-versions"


async def list_versions(admin, building):
    return (await admin.get(get_versions_path(building)))["items"]


async def test_version_keeps_its_content_name_and_sha256(admin, building):
    content = render_duvri()

    version = await admin.add_duvri(building, content, "DUVRI Forlì.pdf")

    assert (version["fileName"], version["sizeBytes"]) == ("DUVRI Forlì.pdf", len(content))
    assert version["sha256"] == hashlib.sha256(content).hexdigest()
    assert (await admin.request("GET", f"/files/{version['fileKey']}")).content == content


async def test_new_version_becomes_current_and_the_old_one_stays_unchanged(admin, building, version, publish_version):
    new_version = await publish_version("Revised.pdf")

    assert await list_versions(admin, building) == [new_version, {**version, "current": False}]
    assert (await admin.get(f"/buildings/{building['id']}"))["duvri"]["id"] == new_version["id"]


async def test_late_retry_neither_adds_a_version_nor_restores_the_old_one(admin, building, version, publish_version):
    new_version = await publish_version()

    result = await admin.post(get_versions_path(building), fileKey=version["fileKey"])

    assert result["id"] == version["id"]
    assert await list_versions(admin, building) == [new_version, result]


async def test_simultaneous_uploads_leave_one_current_version(admin, building):
    await asyncio.gather(*(admin.add_duvri(building, render_duvri()) for _ in range(3)))

    assert sorted(version["current"] for version in await list_versions(admin, building)) == [False, False, True]


async def test_duvri_of_30_mib_is_accepted(admin, building):
    version = await admin.add_duvri(building, create_pdf_of_size(MAX_DUVRI_BYTES))

    assert (version["sizeBytes"], version["current"]) == (MAX_DUVRI_BYTES, True)


@pytest.mark.parametrize(
    ("create_content", "cause"),
    [
        pytest.param(lambda: create_pdf_of_size(MAX_DUVRI_BYTES + 1), "at most 30 MB", id="one byte over 30 MiB"),
        pytest.param(create_word_document, "not a PDF", id="renamed Word file"),
        pytest.param(lambda: create_pdf(encrypt="secret"), "password-protected", id="password"),
        pytest.param(lambda: render_duvri()[:-200], "incomplete", id="truncated"),
    ],
)
async def test_refused_upload_names_its_cause_and_leaves_the_current_version(
    admin, building, version, create_content, cause
):
    file_key = str(uuid4())

    upload = await admin.request_upload("duvri", create_content(), "DUVRI.pdf", id=file_key)
    publication = await admin.request("POST", get_versions_path(building), {"fileKey": file_key})

    assert cause in upload.json()["message"]
    assert upload.is_client_error
    assert publication.is_client_error
    assert await list_versions(admin, building) == [version]


async def test_file_of_another_kind_or_owner_cannot_be_published(admin, building, version, create_admin):
    other_admin = await create_admin()
    file_keys = [
        await admin.upload_file("document", render_duvri()),
        await other_admin.upload_file("duvri", render_duvri()),
    ]

    for file_key in file_keys:
        assert (await admin.request("POST", get_versions_path(building), {"fileKey": file_key})).is_client_error
    assert await list_versions(admin, building) == [version]


async def test_another_administrator_cannot_read_or_publish(building, version, create_admin):
    other_admin = await create_admin()
    file_key = await other_admin.upload_file("duvri", render_duvri())

    responses = [
        await other_admin.request("GET", get_versions_path(building)),
        await other_admin.request("GET", f"/buildings/{building['id']}/duvri-acknowledgements"),
        await other_admin.request("GET", f"/files/{version['fileKey']}"),
        await other_admin.request("POST", get_versions_path(building), {"fileKey": file_key}),
    ]

    assert [response.status_code for response in responses] == [404] * 4


async def test_supplier_can_download_the_duvri_once_the_job_is_accepted(supplier, offered_job, version):
    file_path = f"/files/{version['fileKey']}"
    assert (await supplier.request("GET", file_path)).status_code == 404

    job = await supplier.post_action(offered_job, "accept")

    assert job["duvri"]["fileKey"] == version["fileKey"]
    assert (await supplier.request("GET", file_path)).status_code == 200


async def test_supplier_of_an_active_job_is_told_of_a_new_version(supplier, active_job, publish_version, inbox):
    await inbox.clear()

    await publish_version()

    assert [push.title for push in await inbox.read_pushes(supplier)] == ["New DUVRI for Condominio Aurora"]


async def test_administrator_sees_which_buildings_have_none(admin, version):
    await admin.create_building(name="Casa Navigli")

    buildings = (await admin.get("/buildings", withoutDuvri="true"))["items"]

    assert [building["name"] for building in buildings] == ["Casa Navigli"]
