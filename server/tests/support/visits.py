async def request_scan(user, job, building, **fields):
    return await user.request_action(job, "visits", scan=f"b1:{building['qrToken']}", **fields)


async def list_visits(user, job):
    return (await user.get(f"/jobs/{job['id']}/visits"))["items"]
