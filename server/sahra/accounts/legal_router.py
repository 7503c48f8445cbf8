"""The legal documents of legal/*.toml: as pages for the app stores, and as JSON for the app."""

import tomllib
from enum import StrEnum
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from sahra.core.dependencies import AppSettings
from sahra.core.schemas import ApiModel
from sahra.core.templates import render_page

DOCUMENT_DIRECTORY = Path(__file__).parent / "legal"

router = APIRouter()


class LegalDocumentName(StrEnum):
    PRIVACY = "privacy"
    TERMS = "terms"
    DELETE_DATA = "delete-data"


class LegalSection(ApiModel):
    heading: str
    paragraphs: list[str]


class LegalDocument(ApiModel):
    title: str
    summary: str
    sections: list[LegalSection]
    contact_email: str


DOCUMENT_CONTENTS = {
    name: tomllib.loads((DOCUMENT_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))
    for name in LegalDocumentName
}


@router.get("/legal-documents/{name}")
async def get_legal_document(name: LegalDocumentName, settings: AppSettings) -> LegalDocument:
    return LegalDocument(**DOCUMENT_CONTENTS[name], contact_email=settings.support_email)


@router.get("/legal/{name}", response_class=HTMLResponse)
async def get_legal_page(name: LegalDocumentName, settings: AppSettings) -> HTMLResponse:
    return render_page("accounts/legal.html", document=await get_legal_document(name, settings))
