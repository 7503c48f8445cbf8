from fastapi import APIRouter, status

from sahra.accounts import legal_router
from sahra.accounts.codes import RESEND_INTERVAL
from sahra.accounts.dependencies import CurrentAccount, FirstFactorAccount
from sahra.accounts.emails import mask_email
from sahra.accounts.profiles import update_profile
from sahra.accounts.schemas import (
    MfaChallengeRequest,
    MfaChallengeResponse,
    MfaRequest,
    ProfileResponse,
    ProfileUpdateRequest,
    SignInCodeRequest,
    SignInCodeResponse,
    SignInRequest,
    SignInResponse,
    TokenResponse,
)
from sahra.accounts.second_factor import send_second_factor, verify_second_factor
from sahra.accounts.sessions import delete_session, encode_token
from sahra.accounts.sign_in import send_sign_in_code, sign_in
from sahra.core.dependencies import AppSettings, ClientAddress, Context, DatabaseSession, Now

router = APIRouter(tags=["accounts"])
router.include_router(legal_router.router)


@router.post("/auth/email", status_code=status.HTTP_202_ACCEPTED)
async def create_sign_in_code(
    body: SignInCodeRequest,
    session: DatabaseSession,
    context: Context,
    client_address: ClientAddress,
) -> SignInCodeResponse:
    await send_sign_in_code(session, context, email=body.email, client_address=client_address)
    return SignInCodeResponse(resend_after_seconds=RESEND_INTERVAL.seconds)


@router.post("/auth/verify")
async def verify_sign_in_code(
    body: SignInRequest, session: DatabaseSession, settings: AppSettings, now: Now
) -> SignInResponse:
    account = await sign_in(session, settings, request=body, now=now)
    return SignInResponse(
        token=encode_token(account, settings.secret_key),
        profile=ProfileResponse.from_account(account),
        mfa_required=account.is_mfa_required,
    )


@router.post("/auth/mfa/challenge", status_code=status.HTTP_202_ACCEPTED)
async def create_mfa_challenge(
    body: MfaChallengeRequest,
    account: FirstFactorAccount,
    session: DatabaseSession,
    context: Context,
) -> MfaChallengeResponse:
    recipient = await send_second_factor(session, context, account=account, purpose=body.purpose)
    return MfaChallengeResponse(
        sent_to=mask_email(recipient), resend_after_seconds=RESEND_INTERVAL.seconds
    )


@router.post("/auth/mfa")
async def verify_mfa_code(
    body: MfaRequest,
    account: FirstFactorAccount,
    session: DatabaseSession,
    settings: AppSettings,
    now: Now,
) -> TokenResponse:
    await verify_second_factor(
        session, settings, account=account, purpose=body.purpose, code=body.code, now=now
    )
    return TokenResponse(token=encode_token(account, settings.secret_key))


@router.post("/auth/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(account: FirstFactorAccount, session: DatabaseSession) -> None:
    await delete_session(session, session_id=account.session_id)


@router.get("/me")
async def get_profile(account: FirstFactorAccount) -> ProfileResponse:
    return ProfileResponse.from_account(account)


@router.patch("/me")
async def patch_profile(body: ProfileUpdateRequest, account: CurrentAccount) -> ProfileResponse:
    update_profile(account.profile, body)
    return ProfileResponse.from_account(account)
