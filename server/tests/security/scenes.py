"""One administrator's data at each stage of a job, and users who have no part in that job."""

from dataclasses import dataclass, field
from enum import IntEnum
from uuid import uuid4

from dev.api_user import ApiUser, register_user, sign_in
from dev.sample_files import draw_pipe_photo, render_duvri

PHOTO = draw_pipe_photo(is_leaking=True, size=(64, 48))
DUVRI = render_duvri()
MATERIAL = {
    "kind": "material",
    "date": "2027-01-10",
    "description": "Copper elbow 22 mm",
    "quantity": 3,
    "unit": "pcs",
    "unitPriceCents": 1250,
}


class Stage(IntEnum):
    LINKED = 1
    OFFERED = 2
    ACTIVE = 3
    SUBMITTED = 4


@dataclass
class Scene:
    """`other_supplier` works for `admin` too. `values` holds IDs and revisions under the names that requests use."""

    admin: ApiUser
    supplier: ApiUser
    other_admin: ApiUser
    other_supplier: ApiUser
    user_without_role: ApiUser
    values: dict = field(default_factory=dict)


async def create_member(client, role):
    profile = {"role": role, "displayName": "Name", "company": "Company", "trade": "Plumbing"}
    return await register_user(client, f"{uuid4().hex}@example.com", **profile)


async def create_scene(client, clock, stage):
    members = [await create_member(client, role) for role in ("admin", "supplier", "admin", "supplier")]
    scene = Scene(*members, await sign_in(client, f"{uuid4().hex}@example.com"))
    admin, supplier, values = scene.admin, scene.supplier, scene.values
    building = await admin.create_building(accessNotes="Cellar key is in box 4.")
    await admin.link_supplier(scene.other_supplier)
    values.update(
        buildingId=building["id"],
        supplierId=supplier.id,
        linkId=(await admin.link_supplier(supplier))["id"],
        duvriVersionId=(await admin.add_duvri(building, DUVRI))["id"],
        newDuvriKey=await admin.upload_file("duvri", DUVRI),
        scan=f"b1:{building['qrToken']}",
    )
    if stage >= Stage.OFFERED:
        values["fileKey"] = await admin.upload_file("photo", PHOTO)
        job = await admin.create_job(building, supplier, fileKeys=[values["fileKey"]])
        values["jobId"] = job["id"]
    if stage >= Stage.ACTIVE:
        await supplier.post_action(job, "accept")
        await supplier.post_action(job, "duvri-acknowledgements", duvriVersionId=values["duvriVersionId"])
        for _ in ("check-in", "check-out"):
            await supplier.scan_code(job, building)
            clock.advance_time(minutes=2)
        values["updateId"] = (await supplier.post_action(job, "updates", status="started"))["id"]
        values["lineId"] = (await supplier.add_report_line(job, **MATERIAL))["id"]
        values["reportRevision"] = (await supplier.get(f"/jobs/{job['id']}/report"))["revision"]
    if stage >= Stage.SUBMITTED:
        values["revision"] = (await supplier.submit_statement(job))["revision"]
    return scene
