"""Session rows and the tokens that name them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.errors import MfaRequiredError, NotSignedInError
from sahra.accounts.models import AccountSession, Profile, ProfileRole

SESSION_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "account"

# Built once, because it runs on every signed-in request, frame and delivery.
ACCOUNT_QUERY = (
    select(Profile, AccountSession.expires_at, AccountSession.mfa_verified_at)
    .join(AccountSession)
    .where(
        AccountSession.id == bindparam("session_id"),
        AccountSession.expires_at > bindparam("now"),
        Profile.deleted_requested_at.is_(None),
    )
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class Account:
    """A profile together with the session through which it is signed in."""

    profile: Profile
    session_id: UUID
    expires_at: datetime
    mfa_verified_at: datetime | None

    @property
    def email(self) -> str:
        # Only deletion clears the address, and a deleted profile has no live session.
        assert self.profile.email is not None
        return self.profile.email

    @property
    def is_mfa_required(self) -> bool:
        return self.profile.role == ProfileRole.MANAGER and self.mfa_verified_at is None


async def create_session(session: AsyncSession, *, profile: Profile, now: datetime) -> Account:
    account_session = AccountSession(
        profile_id=profile.id, created_at=now, expires_at=now + SESSION_LIFETIME
    )
    session.add(account_session)
    await session.flush()
    return Account(profile, account_session.id, account_session.expires_at, mfa_verified_at=None)


async def delete_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(AccountSession).where(AccountSession.id == session_id))


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(account: Account, secret_key: SecretStr) -> str:
    claims = {
        "sub": str(account.profile.id),
        "sid": str(account.session_id),
        "aud": TOKEN_AUDIENCE,
        "exp": account.expires_at,
    }
    return jwt.encode(claims, load_signing_key(secret_key), algorithm=TOKEN_ALGORITHM)


def decode_session_id(token: str, secret_key: SecretStr) -> UUID:
    if not token.isascii():
        raise NotSignedInError("token contains non-ASCII characters")
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            # PyJWT reads the system clock; load_account compares expires_at with the injected one.
            options={"require": ["exp", "sub", "sid"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise NotSignedInError(f"token is invalid: {type(error).__name__}") from error
    return UUID(claims["sid"])


async def load_account(session: AsyncSession, *, session_id: UUID, now: datetime) -> Account:
    """Load the account of a live session, whether or not it has passed the second factor."""
    result = await session.execute(ACCOUNT_QUERY, {"session_id": session_id, "now": now})
    row = result.one_or_none()
    if row is None:
        raise NotSignedInError(f"session_id={session_id} is expired or revoked")
    profile, expires_at, mfa_verified_at = row
    return Account(profile, session_id, expires_at, mfa_verified_at)


def check_second_factor(account: Account) -> None:
    if account.is_mfa_required:
        raise MfaRequiredError(f"manager session_id={account.session_id} has no second factor")


async def authenticate_token(
    session: AsyncSession, *, token: str, secret_key: SecretStr, now: datetime
) -> Account:
    session_id = decode_session_id(token, secret_key)
    account = await load_account(session, session_id=session_id, now=now)
    check_second_factor(account)
    return account
