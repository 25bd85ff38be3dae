from uuid import uuid4

LABOUR = {"kind": "labour", "date": "2027-01-10", "hours": 2.5}
MATERIAL = {
    "kind": "material",
    "date": "2027-01-10",
    "description": "Copper elbow 22 mm",
    "quantity": 3,
    "unit": "pcs",
    "unitPriceCents": 1250,
}


def get_line_path(job, line=None):
    """Return the path of `line`, or of a new line."""
    return f"/jobs/{job['id']}/report-lines/{line['id'] if line else uuid4()}"


async def get_report(user, job):
    return await user.get(f"/jobs/{job['id']}/report")
