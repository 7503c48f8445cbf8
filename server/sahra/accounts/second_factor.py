"""The manager's second factor, for signing in and for resetting the door PIN."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.codes import CodeScope, consume_code, send_code, verify_code
from sahra.accounts.errors import FreshMfaRequiredError, MfaNotApplicableError, NotSignedInError
from sahra.accounts.models import AccountSession, CodePurpose, EmailCode, ProfileRole
from sahra.accounts.schemas import MfaPurpose
from sahra.accounts.sessions import Account, decode_session_id
from sahra.core.context import AppContext
from sahra.core.settings import Settings

PIN_RESET_LIFETIME = timedelta(minutes=5)
CODE_PURPOSES = {
    MfaPurpose.SIGN_IN: CodePurpose.MFA_SIGN_IN,
    MfaPurpose.PIN_RESET: CodePurpose.MFA_PIN_RESET,
}
VERIFIED_AT_COLUMNS = {
    MfaPurpose.SIGN_IN: AccountSession.mfa_verified_at,
    MfaPurpose.PIN_RESET: AccountSession.pin_reset_verified_at,
}


async def send_second_factor(
    session: AsyncSession, context: AppContext, *, account: Account, purpose: MfaPurpose
) -> str:
    """Email a code for purpose and return the address that received it."""
    scope = build_code_scope(account, purpose)
    recipient = account.profile.mfa_email or scope.email
    await send_code(session, context, scope=scope, recipient=recipient)
    return recipient


async def verify_second_factor(
    session: AsyncSession,
    settings: Settings,
    *,
    account: Account,
    purpose: MfaPurpose | None,
    code: str,
    now: datetime,
) -> None:
    """Mark the session for purpose, which defaults to that of the session's latest challenge."""
    purpose = purpose or await get_latest_purpose(session, account.session_id)
    scope = build_code_scope(account, purpose)
    email_code = await verify_code(session, settings, scope=scope, code=code, now=now)
    await consume_code(session, settings, email_code=email_code, now=now)
    await session.execute(
        update(AccountSession)
        .where(AccountSession.id == account.session_id)
        .values({VERIFIED_AT_COLUMNS[purpose]: now})
    )


async def clear_mfa_mark(session: AsyncSession, *, session_id: UUID) -> None:
    """Make session_id pass the second factor again. An unknown session_id changes nothing."""
    await session.execute(
        update(AccountSession)
        .where(AccountSession.id == session_id)
        .values(mfa_verified_at=None, pin_reset_verified_at=None)
    )


async def clear_mfa_mark_by_token(
    session: AsyncSession, *, token: str, secret_key: SecretStr
) -> None:
    # An invalid token names no session, so there is no mark to clear.
    with suppress(NotSignedInError):
        await clear_mfa_mark(session, session_id=decode_session_id(token, secret_key))


async def consume_pin_reset_factor(
    session: AsyncSession, *, session_id: UUID, now: datetime
) -> None:
    """Use up the pin_reset factor that session_id passed within PIN_RESET_LIFETIME, or raise."""
    updated_id = await session.scalar(
        update(AccountSession)
        .where(
            AccountSession.id == session_id,
            AccountSession.pin_reset_verified_at > now - PIN_RESET_LIFETIME,
        )
        .values(pin_reset_verified_at=None)
        .returning(AccountSession.id)
    )
    if updated_id is None:
        raise FreshMfaRequiredError(
            f"session_id={session_id} has no pin_reset factor within {PIN_RESET_LIFETIME}"
        )


async def get_latest_purpose(session: AsyncSession, session_id: UUID) -> MfaPurpose:
    code_purpose = await session.scalar(
        select(EmailCode.purpose)
        .where(EmailCode.session_id == session_id)
        .order_by(EmailCode.used_at.is_not(None), EmailCode.created_at.desc())
        .limit(1)
    )
    return MfaPurpose.PIN_RESET if code_purpose == CodePurpose.MFA_PIN_RESET else MfaPurpose.SIGN_IN


def build_code_scope(account: Account, purpose: MfaPurpose) -> CodeScope:
    profile = account.profile
    if profile.role != ProfileRole.MANAGER:
        raise MfaNotApplicableError(f"profile_id={profile.id} has role={profile.role}")
    return CodeScope(account.email, CODE_PURPOSES[purpose], account.session_id)
