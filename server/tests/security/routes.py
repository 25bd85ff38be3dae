"""Who may call each operation of openapi.json, and a valid request for it."""

import json
from collections.abc import Callable
from dataclasses import dataclass, field
from uuid import uuid4

from dev.api_user import DEFAULT_BUILDING, DEFAULT_JOB
from portone.openapi import OPENAPI_PATH
from tests.security.scenes import MATERIAL, PHOTO, Scene, Stage

OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
OPERATIONS = {
    operation["operationId"]: {**operation, "method": method.upper(), "path": path}
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}

ADMIN = ("admin",)
SUPPLIER = ("supplier",)
MEMBER = ("admin", "supplier")
ACCOUNT = (*MEMBER, "user_without_role")
PUBLIC = (*ACCOUNT, "anonymous")


@dataclass(frozen=True)
class Route:
    callers: tuple[str, ...]
    stage: Stage = Stage.ACTIVE
    build_body: Callable[[Scene], dict] | None = None
    query: dict = field(default_factory=dict)


def use_fields(*value_names, **fields):
    """Return a body builder that adds the scene's `value_names` to `fields`."""
    return lambda scene: {**{name: scene.values[name] for name in value_names}, **fields}


BUILDING = {**DEFAULT_BUILDING, "accessNotes": "Ring the porter."}
LINK = {"trade": "Heating", "phone": "+39 333 123 4567"}
JOB = {**DEFAULT_JOB, "adminNotes": "Note", "fileKeys": [], "fallbackSupplierIds": [], "offerTimeoutMinutes": 5}
PROFILE = {"role": "supplier", "displayName": "Name", "company": "Company", **LINK, "pushToken": "device"}
STATEMENT = {"labourRateCents": 4000, "extraLines": [{"description": "Call-out", "amountCents": 3000}], "notes": "Note"}
UPLOAD = {"kind": "photo", "mime": "image/jpeg", "sizeBytes": len(PHOTO)}
MONTH = {"month": "2027-01"}
NEW_ID = str(uuid4())

ROUTES = {
    "check_health": Route(PUBLIC),
    "open_job_in_app": Route(PUBLIC),
    "sign_in": Route(PUBLIC, build_body=use_fields(idToken="new.user@example.com")),
    "sign_out": Route(ACCOUNT),
    "get_profile": Route(ACCOUNT),
    "update_profile": Route(
        ACCOUNT, build_body=use_fields(**PROFILE, notificationsEnabled=True, unavailableUntil="2027-02-01T00:00:00Z")
    ),
    "set_push_token": Route(ACCOUNT, build_body=use_fields(pushToken="device")),
    "list_buildings": Route(ADMIN),
    "count_buildings": Route(ADMIN),
    "create_building": Route(ADMIN, build_body=use_fields(id=NEW_ID, **BUILDING)),
    "get_building": Route(ADMIN),
    "update_building": Route(ADMIN, build_body=use_fields(**BUILDING)),
    "delete_building": Route(ADMIN, Stage.LINKED),
    "replace_qr_token": Route(ADMIN),
    "list_duvri_versions": Route(ADMIN),
    "add_duvri_version": Route(ADMIN, build_body=lambda scene: {"fileKey": scene.values["newDuvriKey"]}),
    "list_duvri_acknowledgements": Route(ADMIN),
    "acknowledge_duvri": Route(SUPPLIER, build_body=use_fields("duvriVersionId")),
    "list_suppliers": Route(ADMIN),
    "count_suppliers": Route(ADMIN),
    "rank_suppliers": Route(ADMIN, query={"workType": "Plumbing"}),
    "invite_supplier": Route(ADMIN, build_body=use_fields(email="invited@example.com", **LINK)),
    "get_supplier": Route(ADMIN),
    "update_supplier": Route(ADMIN, build_body=use_fields(**LINK)),
    "remove_supplier": Route(ADMIN, Stage.LINKED),
    "list_administrators": Route(SUPPLIER),
    "remove_administrator": Route(SUPPLIER, Stage.LINKED),
    "list_jobs": Route(MEMBER),
    "count_jobs": Route(MEMBER),
    "create_job": Route(ADMIN, build_body=use_fields("buildingId", "supplierId", id=NEW_ID, **JOB)),
    "get_job": Route(MEMBER),
    "mark_job_seen": Route(SUPPLIER, Stage.OFFERED),
    "accept_job": Route(SUPPLIER, Stage.OFFERED, use_fields(arrivalMinutes=30)),
    "decline_job": Route(SUPPLIER, Stage.OFFERED, use_fields(reason="Fully booked.")),
    "set_job_arrival": Route(SUPPLIER, build_body=use_fields(arrivalMinutes=30)),
    "cancel_job": Route(ADMIN, build_body=use_fields(reason="Repaired already.")),
    "reassign_job": Route(ADMIN, build_body=lambda scene: {"id": NEW_ID, "supplierId": scene.other_supplier.id}),
    "upload_file": Route(MEMBER, build_body=use_fields(id=NEW_ID, **UPLOAD)),
    "download_file": Route(MEMBER),
    "list_visits": Route(MEMBER),
    "record_scan": Route(SUPPLIER, build_body=use_fields("scan", id=NEW_ID, expectedAction="check_in")),
    "get_open_visit": Route(SUPPLIER),
    "get_attendance": Route(SUPPLIER, query=MONTH),
    "export_attendance": Route(SUPPLIER, query=MONTH),
    "list_updates": Route(MEMBER),
    "post_update": Route(SUPPLIER, build_body=use_fields(id=NEW_ID, status="done", note="Note", fileKeys=[])),
    "delete_update": Route(SUPPLIER),
    "get_report": Route(MEMBER),
    "save_report_line": Route(SUPPLIER, build_body=use_fields(writeId=NEW_ID, hours=None, **MATERIAL)),
    "delete_report_line": Route(SUPPLIER),
    "list_material_suggestions": Route(SUPPLIER),
    "get_statement_defaults": Route(SUPPLIER),
    "submit_statement": Route(SUPPLIER, build_body=use_fields("reportRevision", **STATEMENT)),
    "get_statement": Route(MEMBER, Stage.SUBMITTED),
    "approve_statement": Route(ADMIN, Stage.SUBMITTED, use_fields("revision")),
    "return_statement": Route(ADMIN, Stage.SUBMITTED, use_fields("revision", comment="Check the rate.")),
    "get_job_report_pdf": Route(MEMBER, Stage.SUBMITTED),
}


def build_valid_body(operation_id, scene):
    build_body = ROUTES[operation_id].build_body
    return build_body(scene) if build_body else None


async def send_request(scene, caller_name, operation_id, body, query):
    """Call the operation on the scene's records. `body` may hold whatever Python's JSON encoder can write."""
    operation = OPERATIONS[operation_id]
    headers = {} if caller_name == "anonymous" else getattr(scene, caller_name).headers
    if operation_id == "upload_file" and isinstance(body, dict):
        fields = {name: str(value).encode(errors="surrogatepass") for name, value in body.items() if name != "file"}
        content = {"data": fields, "files": {"file": ("photo.jpg", PHOTO, "image/jpeg")}}
    else:
        headers = {**headers, "Content-Type": "application/json"}
        content = {"content": None if body is None else json.dumps(body, default=str)}
    path = operation["path"].format_map(scene.values)
    return await scene.admin.client.request(operation["method"], path, params=query, headers=headers, **content)


async def send_valid_request(scene, caller_name, operation_id):
    body = build_valid_body(operation_id, scene)
    return await send_request(scene, caller_name, operation_id, body, ROUTES[operation_id].query)
