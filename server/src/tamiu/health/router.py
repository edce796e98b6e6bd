from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tamiu.context import RequestContext
from tamiu.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthReply(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(context: RequestContext) -> HealthReply:
    """Answer 200 only when the database does."""
    await context.db.execute(select(1))
    return HealthReply(status="ok")
