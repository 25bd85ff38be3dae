from uuid import uuid4

import pytest

from dev.api_user import sign_in
from tests.support.inbox import get_push_token
from tests.support.profiles import ADMIN_PROFILE, SUPPLIER_PROFILE


async def test_role_cannot_be_changed(admin):
    response = await admin.request("PUT", "/me", SUPPLIER_PROFILE)

    assert (response.status_code, response.json()["code"]) == (409, "role_already_chosen")


@pytest.mark.parametrize("field", ["company", "trade"])
async def test_supplier_must_give_company_and_trade(client, field):
    user = await sign_in(client, f"{uuid4()}@example.com")

    response = await user.request("PUT", "/me", {**SUPPLIER_PROFILE, field: " "})

    assert list(response.json()["fields"]) == [field]


async def test_omitted_field_keeps_its_value(admin):
    await admin.put("/me", **ADMIN_PROFILE, notificationsEnabled=False)

    await admin.put("/me", **ADMIN_PROFILE)

    assert (await admin.get("/me"))["notificationsEnabled"] is False


async def test_blank_phone_clears_the_number(create_admin):
    admin = await create_admin(phone="02 555 0100")

    assert (await admin.put("/me", **ADMIN_PROFILE, phone=""))["phone"] is None


@pytest.mark.parametrize("phone", ["+39 333 123 4567", "02/555.01.00", "(02) 555-0100"])
async def test_phone_is_accepted_as_people_write_it(admin, phone):
    assert (await admin.put("/me", **ADMIN_PROFILE, phone=f" {phone} "))["phone"] == phone


async def test_phone_pasted_from_a_contact_card_is_cleaned(admin):
    user = await admin.put("/me", **ADMIN_PROFILE, phone="\u202a+39 333\u2011123\u20114567\u202c")

    assert user["phone"] == "+39 333-123-4567"


@pytest.mark.parametrize("phone", ["call me", "123", "*21*333123456#"])
async def test_text_that_is_no_phone_number_is_refused(admin, phone):
    response = await admin.request("PUT", "/me", {**ADMIN_PROFILE, "phone": phone})

    assert response.json()["fields"] == {"phone": "Enter a phone number, such as +39 333 123 4567."}


async def test_push_token_moves_to_the_account_that_registered_it_last(admin, supplier):
    await supplier.put("/me/push-token", pushToken=get_push_token(admin.email))

    assert (await admin.get("/me"))["pushToken"] is None


async def test_renaming_a_company_shows_on_its_open_jobs(admin, supplier, active_job):
    await supplier.put("/me", **{**SUPPLIER_PROFILE, "company": "Ferri e Figli"})

    assert (await admin.get_job(active_job))["supplier"]["company"] == "Ferri e Figli"


async def test_renaming_a_company_leaves_its_finished_jobs(admin, supplier, active_job):
    await admin.post_action(active_job, "cancel")

    await supplier.put("/me", **{**SUPPLIER_PROFILE, "company": "Ferri e Figli"})

    assert (await admin.get_job(active_job))["supplier"]["company"] == "Idraulica Ferri"
