from datetime import timedelta
from uuid import uuid4

import jwt
from sqlalchemy import select

from dev.api_user import sign_in
from portone.accounts.models import SessionModel
from portone.accounts.tasks import purge_sessions


async def test_first_sign_in_has_no_role(client):
    user = await sign_in(client, f"{uuid4()}@example.com")

    assert (await user.get("/me"))["role"] is None


async def test_second_sign_in_reaches_the_same_account(client, admin):
    user = await sign_in(client, admin.email)

    assert user.id == admin.id


async def test_sign_out_revokes_the_session(admin):
    await admin.post("/auth/sign-out")

    assert (await admin.request("GET", "/me")).status_code == 401


async def test_sign_out_keeps_the_session_of_another_device(client, admin):
    second_device = await sign_in(client, admin.email)

    await admin.post("/auth/sign-out")

    assert (await second_device.request("GET", "/me")).status_code == 200


async def test_session_ends_30_days_after_its_last_use(admin, clock):
    clock.advance_time(days=30)

    assert (await admin.request("GET", "/me")).status_code == 401


async def test_use_renews_the_session(admin, clock):
    clock.advance_time(days=29)
    await admin.get("/me")
    clock.advance_time(days=29)

    assert (await admin.request("GET", "/me")).status_code == 200


async def test_session_is_renewed_at_most_daily(admin, clock, sql_statements):
    clock.advance_time(hours=23)
    sql_statements.clear()

    await admin.get("/me")

    assert not any(statement.startswith("UPDATE") for statement in sql_statements)


async def test_token_signed_with_another_secret_is_refused(admin):
    claims = jwt.decode(admin.token, options={"verify_signature": False})
    admin.token = jwt.encode(claims, jwt.Key.load("0123456789abcdef" * 4, "HS256"))

    assert (await admin.request("GET", "/me")).status_code == 401


async def test_purge_deletes_only_expired_sessions(client, admin, runtime, clock):
    clock.advance_time(days=29)
    await sign_in(client, admin.email)
    clock.advance_time(days=1)

    await purge_sessions(runtime)

    async with runtime.begin_transaction() as transaction:
        sessions = await transaction.fetch_all(select(SessionModel).where(SessionModel.user_id == admin.id))
    assert [session.expires_at - clock.get_time() for session in sessions] == [timedelta(days=29)]
