from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from portone.accounts.emails import normalize_email
from portone.accounts.identity import Identity
from portone.accounts.locks import lock_user
from portone.accounts.models import Role, SessionModel, UserModel
from portone.accounts.schemas import ProfileInput, SignInResult, User
from portone.accounts.sessions import Context, InvalidSessionError, create_session, encode_session_token
from portone.core.database import Transaction
from portone.core.errors import ConflictError, InvalidInputError
from portone.core.schemas import MAX_NAME_LENGTH
from portone.events.publisher import publish_sign_out
from portone.events.schemas import Topic
from portone.jobs.snapshots import refresh_user_snapshots
from portone.suppliers.events import CONTACT_TOPICS, publish_to_linked_users
from portone.suppliers.invitations import accept_invitations


async def sign_in(transaction: Transaction, identity: Identity, secret: SecretStr) -> SignInResult:
    email_values = {"email": identity.email, "normalized_email": normalize_email(identity.email)}
    user = await transaction.fetch_one(
        insert(UserModel)
        .values(
            id=uuid4(),
            auth_uid=identity.subject,
            display_name=identity.name[:MAX_NAME_LENGTH],
            created_at=transaction.now,
            **email_values,
        )
        .on_conflict_do_update(index_elements=[UserModel.auth_uid], set_=email_values)
        .returning(UserModel.id, UserModel.role)
    )
    if user.role == Role.SUPPLIER:
        await accept_invitations(transaction, user.id, identity.email)
    session_id = await create_session(transaction, user.id)
    return SignInResult(token=encode_session_token(session_id, secret), user=await get_user(transaction, session_id))


async def sign_out(context: Context) -> None:
    await context.execute(delete(SessionModel).where(SessionModel.id == context.caller.session_id))
    await publish_sign_out(context, context.caller.session_id)


async def get_user(transaction: Transaction, session_id: UUID) -> User:
    row = await transaction.fetch_optional(
        select(UserModel, SessionModel.push_token)
        .join_from(UserModel, SessionModel)
        .where(SessionModel.id == session_id)
    )
    if row is None:
        raise InvalidSessionError
    return User.model_validate(row)


async def update_profile(context: Context, profile: ProfileInput) -> User:
    if "push_token" in profile.model_fields_set:
        await set_push_token(context, profile.push_token)
    await lock_user(context, context.caller.id)
    previous = await get_user(context, context.caller.session_id)
    if previous.role not in (None, profile.role):
        raise ConflictError("role_already_chosen", "Your role cannot be changed.", field="role")

    changes = profile.model_dump(exclude_unset=True, exclude={"push_token"})
    user = previous.model_copy(update=changes)
    if user.role == Role.SUPPLIER and user.company is None:
        raise InvalidInputError("invalid_input", "Enter your company name.", field="company")
    if user.role == Role.SUPPLIER and user.trade is None:
        raise InvalidInputError("invalid_input", "Choose your trade.", field="trade")

    await context.execute(update(UserModel).where(UserModel.id == user.id).values(changes))
    await propagate_profile_change(context, previous, user)
    if user.role == Role.SUPPLIER:
        await accept_invitations(context, user.id, user.email)
    return user


async def propagate_profile_change(transaction: Transaction, previous: User, user: User) -> None:
    """Bring the open jobs and the linked users' screens up to date with the fields that they show."""
    is_renamed = (user.display_name, user.company) != (previous.display_name, previous.company)
    if is_renamed:
        await refresh_user_snapshots(transaction, user)
    if is_renamed or user.phone != previous.phone:
        await publish_to_linked_users(transaction, user.id, CONTACT_TOPICS)
    elif user.unavailable_until != previous.unavailable_until:
        await publish_to_linked_users(transaction, user.id, [Topic.SUPPLIERS])


async def set_push_token(context: Context, push_token: str | None) -> None:
    """Attach `push_token` to the caller's session alone: a device notifies only the account signed in last."""
    if push_token is not None:
        await context.execute(update(SessionModel).where(SessionModel.push_token == push_token).values(push_token=None))
    await context.execute(
        update(SessionModel).where(SessionModel.id == context.caller.session_id).values(push_token=push_token)
    )
