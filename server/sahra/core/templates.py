"""Jinja rendering of the files in sahra/templates."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
    # A plan page's URL holds its share token.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

environment = Environment(
    loader=PackageLoader("sahra"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_template(template_name: str, /, **values: object) -> str:
    return environment.get_template(template_name).render(values)


def render_page(template_name: str, /, status_code: int = 200, **values: object) -> HTMLResponse:
    return HTMLResponse(render_template(template_name, **values), status_code, PAGE_HEADERS)
