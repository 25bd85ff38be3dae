from fastapi import APIRouter

from portone.accounts import service
from portone.accounts.dependencies import AccountContext
from portone.accounts.schemas import ProfileInput, PushTokenInput, SignInInput, SignInResult, User
from portone.core.runtime import RuntimeDependency

router = APIRouter(tags=["accounts"])


@router.post("/auth/google")
async def sign_in(runtime: RuntimeDependency, body: SignInInput) -> SignInResult:
    identity = await runtime.services.token_verifier.verify_token(body.id_token)
    async with runtime.begin_transaction() as transaction:
        return await service.sign_in(transaction, identity, runtime.settings.session_secret)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: AccountContext) -> None:
    await service.sign_out(context)


@router.get("/me")
async def get_profile(context: AccountContext) -> User:
    return await service.get_user(context, context.caller.session_id)


@router.put("/me")
async def update_profile(context: AccountContext, body: ProfileInput) -> User:
    return await service.update_profile(context, body)


@router.put("/me/push-token", status_code=204)
async def set_push_token(context: AccountContext, body: PushTokenInput) -> None:
    await service.set_push_token(context, body.push_token)
