"""Finding and locking a plan, and the checks of who may change it."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, exists, false, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.plans.errors import NotPlanCreatorError, PlanClosedError, PlanEndedError
from sahra.plans.models import SHARE_TOKEN_LENGTH, Plan, PlanMember, PlanStatus

SHARE_TOKEN_PATTERN = re.compile(f"[A-Za-z0-9]{{{SHARE_TOKEN_LENGTH}}}")


def build_token_condition(token: str) -> ColumnElement[bool]:
    """A malformed `token` matches no row and is never sent to the database."""
    return Plan.share_token == token if SHARE_TOKEN_PATTERN.fullmatch(token) else false()


async def is_plan_member(session: AsyncSession, *, plan_id: UUID, profile_id: UUID) -> bool:
    condition = exists().where(PlanMember.plan_id == plan_id, PlanMember.profile_id == profile_id)
    return bool(await session.scalar(select(condition)))


async def lock_plan(session: AsyncSession, token: str) -> Plan:
    """Every command takes this lock, which orders votes against closing and the two limits."""
    plan = await session.scalar(
        select(Plan)
        .where(build_token_condition(token))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if plan is None:
        raise PlanEndedError("token matches no plan")
    return plan


async def lock_own_plan(session: AsyncSession, token: str, profile_id: UUID) -> Plan:
    plan = await lock_plan(session, token)
    if plan.creator_id != profile_id:
        raise NotPlanCreatorError(f"profile_id={profile_id} did not create plan_id={plan.id}")
    return plan


def require_open(plan: Plan) -> None:
    if plan.status is not PlanStatus.OPEN:
        raise PlanClosedError(f"plan_id={plan.id} has status={plan.status}; expected open")
