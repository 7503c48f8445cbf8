from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sahra.accounts.errors import NotSignedInError
from sahra.accounts.models import Profile
from sahra.accounts.sessions import Account, check_second_factor, decode_session_id, load_account
from sahra.core.dependencies import AppSettings, DatabaseSession, Now

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="AccountToken", auto_error=False)),
]


async def get_first_factor_account(
    credentials: BearerCredentials, session: DatabaseSession, settings: AppSettings, now: Now
) -> Account:
    if credentials is None:
        raise NotSignedInError("the request has no bearer token")
    session_id = decode_session_id(credentials.credentials, settings.secret_key)
    return await load_account(session, session_id=session_id, now=now)


# Admits a manager without the second factor: only for /auth/mfa*, GET /me and sign-out.
FirstFactorAccount = Annotated[Account, Depends(get_first_factor_account)]


async def get_current_account(account: FirstFactorAccount) -> Account:
    check_second_factor(account)
    return account


CurrentAccount = Annotated[Account, Depends(get_current_account)]


async def get_current_profile(account: FirstFactorAccount) -> Profile:
    check_second_factor(account)
    return account.profile


CurrentProfile = Annotated[Profile, Depends(get_current_profile)]


async def get_optional_profile(
    credentials: BearerCredentials, session: DatabaseSession, settings: AppSettings, now: Now
) -> Profile | None:
    """Return None without a token. A token that is sent must be valid."""
    if credentials is None:
        return None
    account = await get_first_factor_account(credentials, session, settings, now)
    return await get_current_profile(account)


OptionalProfile = Annotated[Profile | None, Depends(get_optional_profile)]
