from fastapi import APIRouter
from sqlalchemy import select

from portone.core.runtime import RuntimeDependency
from portone.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def check_health(runtime: RuntimeDependency) -> Health:
    async with runtime.begin_transaction() as transaction:
        await transaction.execute(select(1))
    return Health(status="ok")
