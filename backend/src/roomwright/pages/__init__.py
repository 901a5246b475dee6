"""The layout of the few HTML pages that the server shows outside the app."""

from html import escape
from http import HTTPStatus
from pathlib import Path
from string import Template

from fastapi.responses import HTMLResponse

LAYOUT_PATH = Path(__file__).with_name("layout.html")
PRIVATE_PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "script-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}


def fill_template(path: Path, **html_values: str) -> str:
    """The caller escapes `html_values`."""
    return Template(path.read_text("utf-8")).substitute(html_values)


def create_page_html(title: str, content_html: str, head_html: str = "") -> str:
    return fill_template(LAYOUT_PATH, title=escape(title), head=head_html, content=content_html)


def create_private_page(
    title: str, content_html: str, status: HTTPStatus, head_html: str = ""
) -> HTMLResponse:
    """Return a page whose URL holds a token, and which runs no script."""
    html = create_page_html(title, content_html, head_html)
    return HTMLResponse(html, status, PRIVATE_PAGE_HEADERS)
