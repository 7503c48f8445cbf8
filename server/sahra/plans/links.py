"""What a shared link needs outside the app: the landing page and the app association files."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse, JSONResponse
from sqlalchemy import select

from sahra.core.dependencies import AppSettings, DatabaseSession
from sahra.core.errors import NotFoundError
from sahra.core.templates import render_page
from sahra.plans.access import build_token_condition
from sahra.plans.models import Plan, PlanStatus
from sahra.plans.queries import build_share_url

# Both match app.config.js.
APP_IDENTIFIER = "com.sahra.app"
APP_SCHEME = "sahra"
PREVIEW_IMAGE_PATH = Path(__file__).with_name("link_preview.png")

router = APIRouter(include_in_schema=False)


@router.get("/plan/{token}")
async def show_landing_page(
    token: str, session: DatabaseSession, settings: AppSettings
) -> HTMLResponse:
    """The reader has not passed the age gate, so the page shows no members and no listings."""
    result = await session.execute(
        select(Plan.title, Plan.status).where(build_token_condition(token))
    )
    plan = result.one_or_none()
    is_open = plan is not None and plan.status is PlanStatus.OPEN
    return render_page(
        "plans/landing.html",
        status_code=200 if is_open else 404,
        title=plan.title if plan and is_open else "Plan ended",
        is_open=is_open,
        # A member of a closed plan still sees its winner in the app.
        app_url=f"{APP_SCHEME}://plan/{token}" if plan else f"{APP_SCHEME}://",
        page_url=build_share_url(settings.public_url, token) if plan else settings.public_url,
        image_url=f"{settings.public_url}/link-preview.png",
    )


@router.get("/link-preview.png")
async def get_preview_image() -> FileResponse:
    return FileResponse(PREVIEW_IMAGE_PATH, headers={"Cache-Control": "public, max-age=86400"})


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> JSONResponse:
    if settings.apple_team_id is None:
        raise NotFoundError("APPLE_TEAM_ID is not set")
    app_ids = [f"{settings.apple_team_id}.{APP_IDENTIFIER}"]
    return JSONResponse(
        {"applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/plan/*"}]}]}}
    )


@router.get("/.well-known/assetlinks.json")
async def get_android_association(settings: AppSettings) -> JSONResponse:
    if not settings.android_cert_fingerprints:
        raise NotFoundError("ANDROID_CERT_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": APP_IDENTIFIER,
        "sha256_cert_fingerprints": settings.android_cert_fingerprints,
    }
    return JSONResponse(
        [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
    )
