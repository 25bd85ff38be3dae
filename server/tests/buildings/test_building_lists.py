import pytest

from dev.sample_files import render_duvri


async def list_names(admin, **query):
    return [building["name"] for building in (await admin.get("/buildings", **query))["items"]]


@pytest.mark.parametrize("search", ["forli", "FORLÌ", "forli\u0300", "  saffi   forl ", "sant’anna", "cosic"])
async def test_search_ignores_case_accents_and_punctuation(admin, building, search):
    await admin.create_building(name="Saffi Čosić", street="Via Sant'Anna 4", city="Forlì")

    assert await list_names(admin, search=search) == ["Saffi Čosić"]


@pytest.mark.parametrize("search", ["aurora%x", "a_rorx", "x\\"])
async def test_search_has_no_wildcards(admin, building, search):
    assert await list_names(admin, search=search) == []


async def test_default_order_is_alphabetical_ignoring_case_and_accents(admin):
    for name in ("Zara", "èlite", "Aurora"):
        await admin.create_building(name=name)

    assert await list_names(admin) == ["Aurora", "èlite", "Zara"]


async def test_recent_order_starts_with_the_building_of_the_last_job(admin, supplier, clock):
    first_building = await admin.create_building(name="First")
    clock.advance_time(minutes=1)
    await admin.create_building(name="Second")
    clock.advance_time(minutes=1)
    await admin.create_job(first_building, supplier)

    assert await list_names(admin, order="recent") == ["First", "Second"]


async def test_pages_cover_buildings_of_equal_name_exactly_once(admin):
    expected_ids = [(await admin.create_building())["id"] for _ in range(3)]

    first_page = await admin.get("/buildings", limit=2)
    second_page = await admin.get("/buildings", limit=2, cursor=first_page["nextCursor"])

    assert sorted(item["id"] for item in first_page["items"] + second_page["items"]) == sorted(expected_ids)


async def test_filter_finds_the_buildings_without_a_duvri(admin, building):
    await admin.add_duvri(building, render_duvri())
    await admin.create_building(name="Casa Navigli")

    assert await list_names(admin, withoutDuvri="true") == ["Casa Navigli"]


async def test_list_holds_no_building_of_another_administrator(create_admin, building):
    assert await list_names(await create_admin()) == []
