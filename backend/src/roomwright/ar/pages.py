"""The page from which Safari opens Quick Look, and the one that replaces it once it expires."""

from html import escape
from http import HTTPStatus
from pathlib import Path

from fastapi.responses import HTMLResponse

from roomwright.accounts.models import Units
from roomwright.ar.tokens import ArClaims
from roomwright.pages import create_private_page, fill_template

TEMPLATE_DIRECTORY = Path(__file__).with_name("templates")
CENTIMETERS_PER_INCH = 2.54


def create_quick_look_page(claims: ArClaims) -> HTMLResponse:
    content = fill_template(
        TEMPLATE_DIRECTORY / "quick_look.html",
        name=escape(claims.name),
        size=_format_size(claims),
        model_key=escape(claims.model_key),
        color=claims.appearance.color.removeprefix("#"),
    )
    return create_private_page(claims.name, content, HTTPStatus.OK)


def create_expired_page() -> HTMLResponse:
    content = fill_template(TEMPLATE_DIRECTORY / "expired.html")
    return create_private_page("Link expired", content, HTTPStatus.NOT_FOUND)


def _format_size(claims: ArClaims) -> str:
    divisor, unit = (1, "cm") if claims.units is Units.METRIC else (CENTIMETERS_PER_INCH, "in")
    appearance = claims.appearance
    sizes = [
        size_cm / divisor
        for size_cm in (appearance.width_cm, appearance.depth_cm, appearance.height_cm)
    ]
    numbers = [f"{size:.0f}" if size >= 2 else f"{size:.2g}" for size in sizes]
    return f"{' &times; '.join(numbers)} {unit}"
