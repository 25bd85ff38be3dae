"""A signed-in API client with one method per step of a job, for demo data and tests."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from httpx import AsyncClient, Response

Json = dict[str, Any]

DEFAULT_BUILDING = {
    "name": "Condominio Aurora",
    "street": "Via Solferino 18",
    "city": "Milano",
    "postcode": "20121",
    "province": "MI",
}
DEFAULT_JOB = {"workType": "Plumbing", "damageDescription": "Burst pipe in the cellar.", "urgency": "urgent"}


def read_json(response: Response) -> Json:
    """Return the body of a successful `response`."""
    if not response.is_success:
        raise AssertionError(f"url={response.request.url} status={response.status_code} body={response.text}")
    body: Json = response.json() if response.content else {}
    return body


@dataclass
class ApiUser:
    """`request` returns the response as it is. The other methods require success and return the body."""

    client: AsyncClient
    id: str
    email: str
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    async def request(self, method: str, path: str, body: Json | None = None) -> Response:
        return await self.client.request(method, path, json=body, headers=self.headers)

    async def get(self, path: str, **query: str | int) -> Json:
        return read_json(await self.client.get(path, params=query or None, headers=self.headers))

    async def post(self, path: str, **body: object) -> Json:
        return read_json(await self.request("POST", path, body))

    async def put(self, path: str, **body: object) -> Json:
        return read_json(await self.request("PUT", path, body))

    async def delete(self, path: str) -> None:
        read_json(await self.request("DELETE", path))

    async def request_upload(self, kind: str, content: bytes, file_name: str = "file", **fields: str) -> Response:
        mime = "image/jpeg" if kind == "photo" else "application/pdf"
        data = {"kind": kind, "mime": mime, "sizeBytes": str(len(content)), **fields}
        return await self.client.post(
            "/files", data=data, files={"file": (file_name, content, mime)}, headers=self.headers
        )

    async def upload_file(self, kind: str, content: bytes, file_name: str = "file") -> str:
        return str(read_json(await self.request_upload(kind, content, file_name))["fileKey"])

    async def create_building(self, **fields: object) -> Json:
        return await self.post("/buildings", **{**DEFAULT_BUILDING, **fields})

    async def add_duvri(self, building: Json, content: bytes, file_name: str = "DUVRI.pdf") -> Json:
        file_key = await self.upload_file("duvri", content, file_name)
        return await self.post(f"/buildings/{building['id']}/duvri-versions", fileKey=file_key)

    async def link_supplier(self, supplier: "ApiUser", trade: str = "Plumbing", **fields: object) -> Json:
        return await self.post("/suppliers", email=supplier.email, trade=trade, **fields)

    async def create_job(self, building: Json, supplier: "ApiUser", **fields: object) -> Json:
        return await self.post("/jobs", **build_job_body(building, supplier, **fields))

    async def get_job(self, job: Json) -> Json:
        return await self.get(f"/jobs/{job['id']}")

    async def post_action(self, job: Json, action: str, **body: object) -> Json:
        """Post to /jobs/{id}/`action`, such as accept, updates or statement/approve."""
        return await self.post(f"/jobs/{job['id']}/{action}", **body)

    async def request_action(self, job: Json, action: str, **body: object) -> Response:
        return await self.request("POST", f"/jobs/{job['id']}/{action}", body)

    async def scan_code(self, job: Json, building: Json, **fields: object) -> Json:
        return await self.post_action(job, "visits", scan=f"b1:{building['qrToken']}", **fields)

    async def add_report_line(self, job: Json, **fields: object) -> Json:
        return await self.put(f"/jobs/{job['id']}/report-lines/{uuid4()}", **fields)

    async def submit_statement(self, job: Json, labour_rate_cents: int = 4000, **fields: object) -> Json:
        report = await self.get(f"/jobs/{job['id']}/report")
        return await self.post_action(
            job, "statement", reportRevision=report["revision"], labourRateCents=labour_rate_cents, **fields
        )


def build_job_body(building: Json, supplier: ApiUser, **fields: object) -> Json:
    return {"id": str(uuid4()), "buildingId": building["id"], "supplierId": supplier.id, **DEFAULT_JOB, **fields}


async def sign_in(client: AsyncClient, email: str) -> ApiUser:
    session = read_json(await client.post("/auth/google", json={"idToken": email}))
    return ApiUser(client, session["user"]["id"], email, session["token"])


async def register_user(client: AsyncClient, email: str, **profile: object) -> ApiUser:
    user = await sign_in(client, email)
    await user.put("/me", **profile)
    return user
