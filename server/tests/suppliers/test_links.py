import asyncio
from uuid import uuid4

import pytest

from dev.api_user import sign_in
from portone.accounts.emails import normalize_email
from tests.support.profiles import SUPPLIER_PROFILE


def create_email():
    return f"{uuid4().hex}@example.com"


async def get_only_link(admin):
    (link,) = (await admin.get("/suppliers"))["items"]
    return link


@pytest.mark.parametrize(
    ("email", "expected"),
    [
        (" Marco.Ferri@Example.com ", "marco.ferri@example.com"),
        ("marco.ferri+work@example.com", "marco.ferri+work@example.com"),
        ("Marco.Ferri+work@gmail.com", "marcoferri@gmail.com"),
        ("marco.ferri@googlemail.com", "marcoferri@gmail.com"),
    ],
)
def test_email_normalization(email, expected):
    assert normalize_email(email) == expected


async def test_existing_supplier_is_linked_at_once(admin, create_supplier):
    supplier = await create_supplier()

    link = await admin.post("/suppliers", email=f" {supplier.email.upper()} ", trade="Plumbing")

    assert (link["status"], link["supplierId"]) == ("active", supplier.id)


async def test_invited_address_joins_when_it_registers(admin, create_supplier):
    mailbox = uuid4().hex
    await admin.post("/suppliers", email=f"m.{mailbox}+jobs@gmail.com", trade="Lift")

    supplier = await create_supplier(email=f"m{mailbox}@gmail.com")

    assert (await get_only_link(admin))["supplierId"] == supplier.id


async def test_invitation_racing_registration_gives_an_active_link(client, admin):
    users = [await sign_in(client, create_email()) for _ in range(10)]

    for user in users:
        await asyncio.gather(admin.link_supplier(user), user.put("/me", **SUPPLIER_PROFILE))

    assert await admin.get("/suppliers/counts") == {"active": 10, "invited": 0}


async def test_address_of_an_administrator_looks_like_an_unknown_one(admin, create_admin):
    known = await admin.link_supplier(await create_admin())
    unknown = await admin.post("/suppliers", email=create_email(), trade="Plumbing")

    assert {name for name in known if known[name] != unknown[name]} == {"id", "email"}


async def test_malformed_address_is_refused(admin):
    response = await admin.request("POST", "/suppliers", {"email": "marco@ferri", "trade": "Plumbing"})

    assert response.json()["fields"] == {"email": "Enter an e-mail address, such as name@example.com."}


@pytest.mark.parametrize("email", ["niccolò.rossi@gmail.com", "info@impiantiforlì.it"])
async def test_address_with_an_accent_is_refused_by_that_cause(admin, email):
    response = await admin.request("POST", "/suppliers", {"email": email, "trade": "Plumbing"})

    assert response.json()["fields"] == {"email": "Write the e-mail address without accents."}


async def test_repeated_invitation_sends_one_mail(admin, inbox):
    email = create_email()

    await admin.post("/suppliers", email=email, trade="Plumbing")
    await admin.post("/suppliers", email=email, trade="Plumbing")

    assert [mail["Subject"] for mail in await inbox.read_mail(email)] == ["Studio Bianchi invited you to Portone"]


async def test_linked_address_with_another_trade_is_refused(admin, supplier):
    response = await admin.request("POST", "/suppliers", {"email": supplier.email, "trade": "Lift"})

    assert response.json()["fields"] == {"email": "This supplier is already in your list."}


async def test_invitation_201_of_a_day_is_refused_even_after_removing_a_link(admin):
    links = [await admin.post("/suppliers", email=create_email(), trade="Lift") for _ in range(200)]
    await admin.delete(f"/suppliers/{links[0]['id']}")

    response = await admin.request("POST", "/suppliers", {"email": create_email(), "trade": "Lift"})

    assert (response.status_code, response.json()["code"]) == (429, "invitation_limit")


async def test_trade_can_be_changed(admin, supplier):
    link = await get_only_link(admin)

    assert (await admin.put(f"/suppliers/{link['id']}", trade="Heating"))["trade"] == "Heating"


async def test_search_finds_a_supplier_by_name(admin, supplier, create_linked_supplier):
    expected = await create_linked_supplier(displayName="Niccolò Gallo")

    links = (await admin.get("/suppliers", search="niccolo"))["items"]

    assert [link["supplierId"] for link in links] == [expected.id]


async def test_active_job_count_ignores_another_administrators_jobs(create_admin, supplier, active_job):
    other_admin = await create_admin()

    assert (await other_admin.link_supplier(supplier))["activeJobCount"] == 0


async def test_active_job_count_includes_an_accepted_job(admin, active_job):
    assert (await get_only_link(admin))["activeJobCount"] == 1


async def test_profile_phone_is_hidden_until_the_supplier_accepts(admin, building, create_linked_supplier):
    supplier = await create_linked_supplier(phone="333 555 0142")

    job = await admin.create_job(building, supplier)

    assert (job["supplier"]["phone"], (await get_only_link(admin))["contactPhone"]) == (None, None)


async def test_profile_phone_is_shown_after_the_supplier_accepts(admin, building, create_linked_supplier):
    supplier = await create_linked_supplier(phone="333 555 0142")
    job = await admin.create_job(building, supplier)

    await supplier.post_action(job, "accept")

    assert (await admin.get_job(job))["supplier"]["phone"] == "333 555 0142"


async def test_accepting_a_job_does_not_show_the_phone_to_another_administrator(create_admin, supplier, active_job):
    await supplier.put("/me", **SUPPLIER_PROFILE, phone="333 555 0142")
    other_admin = await create_admin()

    assert (await other_admin.link_supplier(supplier))["contactPhone"] is None


async def test_link_with_an_open_job_cannot_be_removed(admin, offered_job):
    link = await get_only_link(admin)

    response = await admin.request("DELETE", f"/suppliers/{link['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "link_has_open_jobs")


async def test_supplier_can_remove_an_administrator(admin, supplier):
    (link,) = (await supplier.get("/administrators"))["items"]

    await supplier.delete(f"/administrators/{link['id']}")

    assert (await admin.get("/suppliers"))["items"] == []


async def test_past_job_stays_readable_after_the_link_is_removed(admin, supplier, offered_job):
    await admin.post_action(offered_job, "cancel")

    await admin.delete(f"/suppliers/{(await get_only_link(admin))['id']}")

    assert (await supplier.get_job(offered_job))["status"] == "cancelled"
