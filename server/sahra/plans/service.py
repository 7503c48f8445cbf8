"""What a plan's creator does while it is open: create it, rename it and edit its options."""

import secrets
import string
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.plans.access import lock_own_plan, require_open
from sahra.plans.errors import OptionLimitError, PlanIdConflictError
from sahra.plans.events import require_addable_events
from sahra.plans.models import (
    MAX_OPTION_COUNT,
    SHARE_TOKEN_LENGTH,
    Plan,
    PlanMember,
    PlanOption,
    PlanStatus,
)
from sahra.plans.publications import publish_plan_changes
from sahra.plans.schemas import PlanCreate

# Messaging apps drop a trailing "-" or "_" from a link, so a token has neither.
TOKEN_ALPHABET = string.ascii_letters + string.digits


def generate_share_token() -> str:
    return "".join(secrets.choice(TOKEN_ALPHABET) for _ in range(SHARE_TOKEN_LENGTH))


async def list_options(session: AsyncSession, plan_id: UUID) -> list[PlanOption]:
    statement = select(PlanOption).where(PlanOption.plan_id == plan_id)
    return list(await session.scalars(statement.order_by(PlanOption.position)))


async def get_replayed_token(session: AsyncSession, request: PlanCreate, creator_id: UUID) -> str:
    plan = await session.get_one(Plan, request.id)
    event_ids = [option.event_id for option in await list_options(session, plan.id)]
    if (plan.creator_id, plan.title, event_ids) != (creator_id, request.title, request.event_ids):
        raise PlanIdConflictError(f"plan_id={request.id} exists with another creator or body")
    return plan.share_token


async def create_plan(
    session: AsyncSession, *, request: PlanCreate, creator_id: UUID, now: datetime
) -> str:
    """Return the share token. A repeated `request` returns that of the stored plan."""
    token = await session.scalar(
        insert(Plan)
        .values(
            id=request.id,
            creator_id=creator_id,
            title=request.title,
            share_token=generate_share_token(),
            status=PlanStatus.OPEN,
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=[Plan.id])
        .returning(Plan.share_token)
    )
    if token is None:
        return await get_replayed_token(session, request, creator_id)

    await require_addable_events(session, request.event_ids, now)
    session.add(PlanMember(plan_id=request.id, profile_id=creator_id, joined_at=now))
    session.add_all(
        PlanOption(plan_id=request.id, event_id=event_id, position=position)
        for position, event_id in enumerate(request.event_ids)
    )
    await publish_plan_changes(session, [request.id])
    return token


async def rename_plan(session: AsyncSession, *, token: str, profile_id: UUID, title: str) -> None:
    plan = await lock_own_plan(session, token, profile_id)
    require_open(plan)
    plan.title = title
    await publish_plan_changes(session, [plan.id])


async def add_option(
    session: AsyncSession, *, token: str, profile_id: UUID, event_id: UUID, now: datetime
) -> None:
    plan = await lock_own_plan(session, token, profile_id)
    require_open(plan)
    options = await list_options(session, plan.id)
    if any(option.event_id == event_id for option in options):
        return
    if len(options) >= MAX_OPTION_COUNT:
        raise OptionLimitError(f"plan_id={plan.id} has option_count={len(options)}")
    await require_addable_events(session, [event_id], now)
    position = options[-1].position + 1 if options else 0
    session.add(PlanOption(plan_id=plan.id, event_id=event_id, position=position))
    await publish_plan_changes(session, [plan.id])


async def remove_option(
    session: AsyncSession, *, token: str, profile_id: UUID, option_id: UUID
) -> None:
    """The option's votes are deleted with it, so those members may vote again."""
    plan = await lock_own_plan(session, token, profile_id)
    require_open(plan)
    await session.execute(
        delete(PlanOption).where(PlanOption.id == option_id, PlanOption.plan_id == plan.id)
    )
    plan.revision += 1
    await publish_plan_changes(session, [plan.id])
