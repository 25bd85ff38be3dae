import pytest


@pytest.fixture
async def job_of_each_status(admin, building, supplier, clock):
    """Each job's type of work is its status. They are created in the order of `actions`."""
    actions = {
        "offered": [],
        "active": [(supplier, "accept")],
        "submitted": [(supplier, "accept"), (supplier, "statement")],
        "closed": [(supplier, "accept"), (supplier, "statement"), (admin, "statement/approve")],
        "declined": [(supplier, "decline")],
        "cancelled": [(admin, "cancel")],
    }
    for status, steps in actions.items():
        clock.advance_time(seconds=1)
        job = await admin.create_job(building, supplier, workType=status)
        for user, action in steps:
            await user.post_action(job, action, reason="Busy", reportRevision=0, labourRateCents=0, revision=1)


async def list_work_types(user, **query):
    return [job["workType"] for job in (await user.get("/jobs", **query))["items"]]


@pytest.mark.parametrize(
    ("group", "expected"),
    [
        ("offered", ["offered"]),
        ("active", ["submitted", "active"]),
        ("completed", ["cancelled", "declined", "closed"]),
    ],
)
async def test_supplier_groups(supplier, job_of_each_status, group, expected):
    assert await list_work_types(supplier, group=group) == expected


@pytest.mark.parametrize(
    ("group", "expected"),
    [
        ("open", ["submitted", "active", "offered"]),
        ("needs_attention", ["declined", "submitted"]),
        ("submitted", ["submitted"]),
    ],
)
async def test_administrator_groups(admin, job_of_each_status, group, expected):
    assert await list_work_types(admin, group=group) == expected


async def test_counts_match_the_groups(admin, job_of_each_status):
    expected = {"offered": 1, "active": 2, "onSite": 0, "submitted": 1, "open": 3, "needsAttention": 2}

    assert await admin.get("/jobs/counts") == expected


async def test_cancelling_a_declined_job_takes_it_out_of_needs_attention(admin, supplier, offered_job):
    await supplier.post_action(offered_job, "decline", reason="Busy")

    await admin.post_action(offered_job, "cancel")

    assert (await admin.get("/jobs/counts"))["needsAttention"] == 0


async def test_pages_cover_jobs_of_the_same_instant_exactly_once(admin, building, supplier):
    expected_ids = [(await admin.create_job(building, supplier))["id"] for _ in range(3)]

    first_page = await admin.get("/jobs", limit=2)
    second_page = await admin.get("/jobs", limit=2, cursor=first_page["nextCursor"])

    assert sorted(job["id"] for job in first_page["items"] + second_page["items"]) == sorted(expected_ids)


async def test_last_page_has_no_cursor(admin, offered_job):
    assert (await admin.get("/jobs", limit=1))["nextCursor"] is None


@pytest.mark.parametrize("search", ["forli", "CALDAIA", "heat saffi", "gallo", "2 saffi"])
async def test_search_covers_building_damage_work_supplier_and_number(
    admin, offered_job, create_linked_supplier, search
):
    building = await admin.create_building(name="Saffi", street="Via Roma 9", city="Forlì")
    supplier = await create_linked_supplier(company="Gallo")
    await admin.create_job(building, supplier, workType="Heating", damageDescription="La caldaia è ferma.")

    assert await list_work_types(admin, search=search) == ["Heating"]


@pytest.mark.parametrize("search", ["Job 1", "n. 1", "#1"])
async def test_search_finds_a_number_as_people_write_it(admin, offered_job, search):
    assert await list_work_types(admin, search=search) == ["Plumbing"]


async def test_supplier_finds_an_administrator_who_has_no_company(create_admin, create_supplier):
    admin, supplier = await create_admin(company=None), await create_supplier()
    await admin.link_supplier(supplier)
    await admin.create_job(await admin.create_building(), supplier)

    assert await list_work_types(supplier, search="bianchi") == ["Plumbing"]


async def test_search_finds_no_job_of_another_administrator(offered_job, create_admin):
    assert await list_work_types(await create_admin(), search="aurora") == []


@pytest.mark.parametrize("search", ["a", "au", "aur", "auro"])
async def test_search_matches_while_a_word_is_being_typed(admin, offered_job, search):
    assert await list_work_types(admin, search=search) == ["Plumbing"]


async def test_search_ignores_the_middle_of_a_word(admin, building, supplier):
    await admin.create_job(building, supplier, damageDescription="Sottotetto, vicino al tetraedro.")

    assert await list_work_types(admin, search="tetto") == []


@pytest.mark.parametrize("search", ["dell'acqua", "½", "a_b", "水" * 120, "tubo:* & !(x"])
async def test_search_finds_text_with_special_characters(admin, building, supplier, search):
    await admin.create_job(building, supplier, damageDescription=search)

    assert await list_work_types(admin, search=search) == ["Plumbing"]


async def test_search_finds_the_start_of_the_longest_possible_word(admin, building, supplier):
    await admin.create_job(building, supplier, damageDescription="水" * 2000)

    assert await list_work_types(admin, search="水水") == ["Plumbing"]


async def test_card_of_an_active_job_names_its_last_event(admin, supplier, active_job):
    await supplier.post_action(active_job, "updates", status="started")

    (job,) = (await admin.get("/jobs"))["items"]

    assert job["lastEvent"]["kind"] == "update_posted"


async def test_building_filter(admin, supplier, offered_job):
    other_building = await admin.create_building()
    await admin.create_job(other_building, supplier, workType="Lift")

    assert await list_work_types(admin, buildingId=other_building["id"]) == ["Lift"]


async def test_supplier_filter_shows_no_job_of_another_administrator(supplier, offered_job, create_admin):
    assert await list_work_types(await create_admin(), supplierId=supplier.id) == []


@pytest.mark.parametrize("path", ["/jobs", "/jobs/counts", "/buildings", "/suppliers", "/suppliers/ranking"])
async def test_list_takes_one_statement_after_authentication(admin, job_of_each_status, sql_statements, path):
    sql_statements.clear()

    await admin.get(path)

    assert len([statement for statement in sql_statements if "sessions" not in statement]) == 1
