import pytest


@pytest.fixture
def rank_suppliers(admin, building):
    async def rank_suppliers(work_type="Plumbing"):
        return (await admin.get("/suppliers/ranking", workType=work_type, buildingId=building["id"]))["items"]

    return rank_suppliers


@pytest.fixture
def add_offer(admin, building, clock):
    """Offer a job, let the supplier reply after `reply_minutes`, and end it unless `stays_active`."""

    async def add_offer(supplier, reply="accept", reply_minutes=3, job_building=building, stays_active=False):
        job = await admin.create_job(job_building, supplier)
        clock.advance_time(minutes=reply_minutes)
        await supplier.post_action(job, reply, reason="Busy")
        if not stays_active:
            await admin.post_action(job, "cancel")

    return add_offer


@pytest.fixture
async def first(create_linked_supplier):
    """Sorts after `second` by name, so only a ranking rule can put it first."""
    return await create_linked_supplier(company="Zanetti")


@pytest.fixture
async def second(create_linked_supplier):
    return await create_linked_supplier(company="Abate")


def get_ids(suppliers):
    return [supplier["supplierId"] for supplier in suppliers]


async def test_matching_trade_outranks_history(rank_suppliers, add_offer, second, create_linked_supplier):
    lift_supplier = await create_linked_supplier(trade="Lift", company="Zanetti")
    await add_offer(second)

    assert get_ids(await rank_suppliers(" LIFT ")) == [lift_supplier.id, second.id]


async def test_acceptance_rate_outranks_reply_time(rank_suppliers, add_offer, first, second):
    await add_offer(first, reply_minutes=9)
    await add_offer(second, reply_minutes=1)
    await add_offer(second, "decline", reply_minutes=1)

    assert get_ids(await rank_suppliers()) == [first.id, second.id]


async def test_median_reply_time_breaks_a_tie(rank_suppliers, add_offer, first, second):
    for reply_minutes in (2, 2, 60):
        await add_offer(first, reply_minutes=reply_minutes)
    await add_offer(second, reply_minutes=5)

    assert get_ids(await rank_suppliers()) == [first.id, second.id]


async def test_earlier_job_at_the_building_breaks_a_tie(admin, rank_suppliers, add_offer, first, second):
    await add_offer(first)
    await add_offer(second, job_building=await admin.create_building())

    assert get_ids(await rank_suppliers()) == [first.id, second.id]


async def test_fewer_active_jobs_break_a_tie(rank_suppliers, add_offer, first, second):
    await add_offer(first)
    await add_offer(second, stays_active=True)

    assert get_ids(await rank_suppliers()) == [first.id, second.id]


async def test_unavailable_supplier_ranks_last(rank_suppliers, create_linked_supplier):
    unavailable = await create_linked_supplier(unavailableUntil="2027-01-11T00:00:00Z")
    other_trade = await create_linked_supplier(trade="Lift")

    assert get_ids(await rank_suppliers()) == [other_trade.id, unavailable.id]


async def test_unavailability_ends_by_itself(rank_suppliers, create_linked_supplier, clock):
    await create_linked_supplier(unavailableUntil="2027-01-11T00:00:00Z")
    clock.advance_time(days=1)

    assert (await rank_suppliers())[0]["unavailableUntil"] is None


async def test_reasons_state_the_history(rank_suppliers, add_offer, supplier):
    await add_offer(supplier, stays_active=True)
    await add_offer(supplier, "decline")

    assert (await rank_suppliers())[0]["reasons"] == [
        "replies in 3 min",
        "accepted 1 of 2",
        "knows this building",
        "1 active job",
    ]


async def test_supplier_without_history_has_no_reasons(rank_suppliers, supplier):
    assert (await rank_suppliers())[0]["reasons"] == []


async def test_another_administrators_history_is_not_used(create_admin, add_offer, supplier):
    await add_offer(supplier, stays_active=True)
    other_admin = await create_admin()
    await other_admin.link_supplier(supplier)

    assert (await other_admin.get("/suppliers/ranking"))["items"][0]["reasons"] == []


async def test_invited_supplier_is_not_ranked(admin, rank_suppliers):
    await admin.post("/suppliers", email="not.registered@example.com", trade="Plumbing")

    assert await rank_suppliers() == []
