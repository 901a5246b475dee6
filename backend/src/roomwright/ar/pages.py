"""The page from which Safari opens Quick Look, and the one that replaces it once it expires."""

from html import escape
from http import HTTPStatus
from pathlib import Path

from fastapi.responses import HTMLResponse

from roomwright.accounts.models import Units
from roomwright.ar.tokens import ArClaims
from roomwright.pages import create_page_html, fill_template

TEMPLATE_DIRECTORY = Path(__file__).with_name("templates")
CENTIMETERS_PER_INCH = 2.54
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "script-src 'none'; frame-ancestors 'none'",
    # The page's own URL holds the token.
    "Referrer-Policy": "no-referrer",
}


def create_quick_look_page(claims: ArClaims) -> HTMLResponse:
    content = fill_template(
        TEMPLATE_DIRECTORY / "quick_look.html",
        name=escape(claims.name),
        size=_format_size(claims),
        model_key=escape(claims.model_key),
        color=claims.appearance.color.removeprefix("#"),
    )
    return _create_page(claims.name, content, HTTPStatus.OK)


def create_expired_page() -> HTMLResponse:
    content = fill_template(TEMPLATE_DIRECTORY / "expired.html")
    return _create_page("Link expired", content, HTTPStatus.NOT_FOUND)


def _format_size(claims: ArClaims) -> str:
    divisor, unit = (1, "cm") if claims.units is Units.METRIC else (CENTIMETERS_PER_INCH, "in")
    appearance = claims.appearance
    sizes = [
        size_cm / divisor
        for size_cm in (appearance.width_cm, appearance.depth_cm, appearance.height_cm)
    ]
    numbers = [f"{size:.0f}" if size >= 2 else f"{size:.2g}" for size in sizes]
    return f"{' &times; '.join(numbers)} {unit}"


def _create_page(title: str, content: str, status: HTTPStatus) -> HTMLResponse:
    return HTMLResponse(create_page_html(title, content), status, PAGE_HEADERS)
