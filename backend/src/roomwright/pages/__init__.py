"""The layout of the few HTML pages that the server shows outside the app."""

from html import escape
from pathlib import Path
from string import Template

LAYOUT_PATH = Path(__file__).with_name("layout.html")


def fill_template(path: Path, **html_values: str) -> str:
    """The caller escapes `html_values`."""
    return Template(path.read_text("utf-8")).substitute(html_values)


def create_page_html(title: str, content_html: str) -> str:
    return fill_template(LAYOUT_PATH, title=escape(title), content=content_html)
