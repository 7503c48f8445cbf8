from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from sahra.core.dependencies import DatabaseSession
from sahra.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Answers 200 while the database answers, and 503 otherwise."""
    await session.execute(text("SELECT 1"))
    return HealthResponse()
