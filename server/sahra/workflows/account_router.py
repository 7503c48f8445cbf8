from fastapi import APIRouter, status

from sahra.accounts.dependencies import CurrentAccount
from sahra.core.dependencies import AppSettings, DatabaseSession, Now
from sahra.workflows.delete_account import delete_account

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
async def delete_profile(
    account: CurrentAccount, session: DatabaseSession, settings: AppSettings, now: Now
) -> None:
    await delete_account(
        session, settings, profile_id=account.profile.id, email=account.email, now=now
    )
