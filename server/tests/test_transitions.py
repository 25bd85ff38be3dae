"""Every pair of job status and action, for each role, against a table that does not use the server's own."""

from dataclasses import dataclass
from uuid import uuid4

import pytest

from dev.api_user import ApiUser
from dev.sample_files import render_duvri
from portone.jobs.models import JobStatus
from portone.jobs.transitions import JobAction
from tests.reports.lines import LABOUR

# A status name is the status after the action (for `reassign`, that of the new job). "-" is a refusal with 409.
# "replay" is a repeat of a request that has already succeeded: it succeeds again and changes nothing.
TABLE = """
action             role      offered    active     submitted  closed  declined   cancelled
accept             supplier  active     replay     replay     replay  -          -
decline            supplier  declined   -          -          -       replay     -
set_arrival        supplier  -          active     -          -       -          -
acknowledge_duvri  supplier  -          active     -          -       -          -
scan               supplier  -          active     -          -       -          -
edit_updates       supplier  -          active     -          -       -          -
edit_report        supplier  -          active     -          -       -          -
submit_statement   supplier  -          submitted  -          -       -          -
approve_statement  admin     -          -          closed     replay  -          -
return_statement   admin     -          -          active     -       -          -
cancel             admin     cancelled  cancelled  cancelled  -       cancelled  replay
reassign           admin     offered    offered    -          -       offered    offered
"""
HEADER, *ROWS = [line.split() for line in TABLE.strip().splitlines()]
STATUSES = HEADER[2:]
ROLES_BY_ACTION = {action: role for action, role, *_ in ROWS}
CELLS = [
    (status, action, outcome)
    for action, _, *outcomes in ROWS
    for status, outcome in zip(STATUSES, outcomes, strict=True)
]
TRANSITIONS = [cell for cell in CELLS if cell[2] in STATUSES]
REFUSALS = [(status, action) for status, action, outcome in CELLS if outcome == "-"]
REPLAYS = [(status, action) for status, action, outcome in CELLS if outcome == "replay"]

ACTIONS_LEADING_TO = {
    "offered": [],
    "active": ["accept"],
    "submitted": ["accept", "submit_statement"],
    "closed": ["accept", "submit_statement", "approve_statement"],
    "declined": ["decline"],
    "cancelled": ["cancel"],
}


@dataclass
class Scene:
    admin: ApiUser
    supplier: ApiUser
    building: dict
    job: dict

    async def advance_to(self, status):
        for action in ACTIONS_LEADING_TO[status]:
            assert (await self.request_action(action)).is_success

    async def request_action(self, action, role=None):
        method, path, body = await self.build_request(action)
        user = getattr(self, role or ROLES_BY_ACTION[action])
        return await user.request(method, f"/jobs/{self.job['id']}/{path}", body)

    async def build_request(self, action):
        if action == "acknowledge_duvri":
            version = await self.admin.add_duvri(self.building, render_duvri())
            return "POST", "duvri-acknowledgements", {"duvriVersionId": version["id"]}
        return {
            "accept": ("POST", "accept", {}),
            "decline": ("POST", "decline", {"reason": "Too far away"}),
            "set_arrival": ("PUT", "arrival", {"arrivalMinutes": 30}),
            "scan": ("POST", "visits", {"scan": f"b1:{self.building['qrToken']}"}),
            "edit_updates": ("POST", "updates", {"status": "started"}),
            "edit_report": ("PUT", f"report-lines/{uuid4()}", LABOUR),
            # Unique notes keep a second submission from being a replay of the first.
            "submit_statement": (
                "POST",
                "statement",
                {"reportRevision": 0, "labourRateCents": 0, "notes": uuid4().hex},
            ),
            "approve_statement": ("POST", "statement/approve", {"revision": 1}),
            "return_statement": ("POST", "statement/return", {"revision": 1, "comment": "Check the hours"}),
            "cancel": ("POST", "cancel", {}),
            "reassign": ("POST", "reassign", {"supplierId": self.supplier.id}),
        }[action]

    async def get_latest_status(self):
        return (await self.admin.get_job(self.job))["attempts"][-1]["status"]


@pytest.fixture
def scene(admin, supplier, building, offered_job):
    return Scene(admin, supplier, building, offered_job)


def test_table_covers_every_status_and_action():
    assert set(STATUSES) == set(JobStatus)
    assert set(ROLES_BY_ACTION) == set(JobAction)


@pytest.mark.parametrize(("status", "action", "expected_status"), TRANSITIONS)
async def test_allowed_action_leads_to_its_status(scene, status, action, expected_status):
    await scene.advance_to(status)

    response = await scene.request_action(action)

    assert response.is_success
    assert await scene.get_latest_status() == expected_status


@pytest.mark.parametrize(("status", "action"), REFUSALS)
async def test_other_action_is_refused_by_the_status(scene, status, action):
    await scene.advance_to(status)

    response = await scene.request_action(action)

    assert (response.status_code, response.json()["code"]) == (409, f"job_{status}")
    assert await scene.get_latest_status() == status


@pytest.mark.parametrize(("status", "action"), REPLAYS)
async def test_replayed_action_changes_nothing(scene, clock, status, action):
    await scene.advance_to(status)
    job_before = await scene.admin.get_job(scene.job)
    clock.advance_time(minutes=1)

    response = await scene.request_action(action)

    assert response.is_success
    assert await scene.admin.get_job(scene.job) == job_before


@pytest.mark.parametrize("status", STATUSES)
@pytest.mark.parametrize("role", ["admin", "supplier"])
async def test_actions_of_the_other_role_are_forbidden(scene, role, status):
    await scene.advance_to(status)
    actions = [action for action, action_role in ROLES_BY_ACTION.items() if action_role != role]

    status_codes = {action: (await scene.request_action(action, role)).status_code for action in actions}

    assert status_codes == dict.fromkeys(actions, 403)
    assert await scene.get_latest_status() == status


@pytest.mark.parametrize("status", STATUSES)
@pytest.mark.parametrize("role", ["admin", "supplier"])
async def test_job_lists_the_allowed_actions(scene, role, status):
    await scene.advance_to(status)

    job = await getattr(scene, role).get_job(scene.job)

    expected_actions = {
        action for source, action, _ in TRANSITIONS if source == status and ROLES_BY_ACTION[action] == role
    }
    assert set(job["allowedActions"]) == expected_actions
