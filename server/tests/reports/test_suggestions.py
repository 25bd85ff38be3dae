from tests.reports.lines import LABOUR, MATERIAL, get_line_path


async def list_suggestions(user):
    return (await user.get("/material-suggestions"))["items"]


async def test_each_material_is_suggested_once_with_its_last_unit_and_price(supplier, active_job, clock):
    for description, unit, cents in [("Copper pipe", "pcs", 800), ("Solder", "kg", 2400), ("copper pipe", "m", 890)]:
        clock.advance_time(minutes=1)
        fields = {**MATERIAL, "description": description, "unit": unit, "unitPriceCents": cents}
        await supplier.add_report_line(active_job, **fields)

    assert await list_suggestions(supplier) == [
        {"description": "copper pipe", "unit": "m", "unitPriceCents": 890},
        {"description": "Solder", "unit": "kg", "unitPriceCents": 2400},
    ]


async def test_labour_and_deleted_lines_are_not_suggested(supplier, active_job):
    await supplier.add_report_line(active_job, **LABOUR, description="Pumping")
    await supplier.delete(get_line_path(active_job, await supplier.add_report_line(active_job, **MATERIAL)))

    assert await list_suggestions(supplier) == []


async def test_the_prices_of_a_supplier_are_not_suggested_to_others(
    admin, supplier, create_linked_supplier, active_job
):
    await supplier.add_report_line(active_job, **MATERIAL)

    assert await list_suggestions(await create_linked_supplier()) == []
    assert (await admin.request("GET", "/material-suggestions")).status_code == 403
