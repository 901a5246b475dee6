"""The page that a link opens without the app, and the ones that replace it."""

from dataclasses import dataclass
from html import escape
from http import HTTPStatus
from pathlib import Path

from fastapi.responses import HTMLResponse

from roomwright.accounts.models import Units
from roomwright.pages import create_private_page, fill_template
from roomwright.plans.schemas import LinkMode
from roomwright.sharing.links import PAGE_PATH_PREFIX

TEMPLATE_DIRECTORY = Path(__file__).with_name("templates")
APP_URL_PREFIX = f"roomwright:/{PAGE_PATH_PREFIX}"
CM2_PER_SQUARE_METER = 100**2
CM2_PER_SQUARE_FOOT = 30.48**2
INVITATION_BY_MODE = {
    LinkMode.VIEW: "Look around in 3D. You don\u2019t need an account.",
    LinkMode.EDIT: "You\u2019re invited to design this plan together.",
}


@dataclass(frozen=True, kw_only=True)
class PlanPreview:
    token: str
    url: str
    mode: LinkMode
    name: str
    owner_name: str
    units: Units
    # Both are None until the app has uploaded a picture.
    picture_url: str | None
    floor_area_cm2: float | None


def create_plan_page(preview: PlanPreview) -> HTMLResponse:
    area = _format_area(preview.floor_area_cm2, preview.units) if preview.floor_area_cm2 else None
    area_prefix = f"{area} · " if area else ""
    name = escape(preview.name)
    head = _fill_template(
        "preview_tags",
        name=name,
        description=escape(f"{area_prefix}A floor plan shared by {preview.owner_name}"),
        url=escape(preview.url),
    )
    if preview.picture_url is None:
        picture = _fill_template("illustration")
    else:
        picture_url = escape(preview.picture_url)
        picture = f'<img src="{picture_url}" alt="Floor plan of {name}" />'
        head += _fill_template("picture_tags", name=name, picture_url=picture_url)
    content = _fill_template(
        "plan",
        picture=picture,
        name=name,
        area=area_prefix,
        owner_name=escape(preview.owner_name),
        app_url=escape(APP_URL_PREFIX + preview.token),
        invitation=INVITATION_BY_MODE[preview.mode],
    )
    return create_private_page(preview.name, content, HTTPStatus.OK, head)


def create_revoked_page() -> HTMLResponse:
    advice = "Ask the person who shared the plan for a new link."
    return _create_inactive_page("This link is no longer active", advice, HTTPStatus.GONE)


def create_unknown_page() -> HTMLResponse:
    advice = "Check that you copied all of it, or ask the person who shared the plan for a new one."
    return _create_inactive_page("We can\u2019t find this link", advice, HTTPStatus.NOT_FOUND)


def _create_inactive_page(title: str, advice: str, status: HTTPStatus) -> HTMLResponse:
    content = _fill_template("inactive", title=title, advice=advice)
    return create_private_page(title, content, status)


def _format_area(area_cm2: float, units: Units) -> str:
    if units is Units.METRIC:
        return f"{area_cm2 / CM2_PER_SQUARE_METER:.2f} m²"
    return f"{area_cm2 / CM2_PER_SQUARE_FOOT:.1f} ft²"


def _fill_template(template_name: str, **html_values: str) -> str:
    return fill_template(TEMPLATE_DIRECTORY / f"{template_name}.html", **html_values)
