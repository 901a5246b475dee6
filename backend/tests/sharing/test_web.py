from html.parser import HTMLParser

import pytest

from tests.media.helpers import upload_plan_picture
from tests.plans.helpers import rename_plan
from tests.sharing.helpers import UNKNOWN_TOKEN, revoke_link


class Page(HTMLParser):
    """The text, links and preview tags of a response, as a browser reads them."""

    def __init__(self, response):
        super().__init__()
        self.texts, self.links, self.preview_tags = [], [], {}
        self.feed(response.text)

    def handle_starttag(self, tag, attributes):
        values = dict(attributes)
        if tag == "a":
            self.links.append(values["href"])
        if "property" in values:
            self.preview_tags[values["property"]] = values["content"]

    def handle_data(self, data):
        self.texts.append(data)


@pytest.mark.parametrize("name", ['"><script>x</script> & $name', "شقة  ليلى 🏠"])
def test_name_comes_out_as_typed(client, owner, view_token, name):
    rename_plan(owner, name)

    page = Page(client.get(f"/s/{view_token}"))

    assert name in page.texts
    assert page.preview_tags["og:title"] == name


def test_button_opens_the_link_in_the_app(client, view_token):
    assert Page(client.get(f"/s/{view_token}")).links == [f"roomwright://s/{view_token}"]


@pytest.mark.parametrize(("units", "area"), [("metric", "12.00 m²"), ("imperial", "129.2 ft²")])
def test_area_is_in_the_units_of_the_owner(client, owner, view_token, units, area):
    owner.account.request("PATCH", "/account", json={"units": units})
    upload_plan_picture(owner.account, owner.plan_id)

    assert Page(client.get(f"/s/{view_token}")).preview_tags["og:description"].startswith(area)


def test_preview_picture_needs_no_credentials(client, owner, view_token):
    upload_plan_picture(owner.account, owner.plan_id)

    picture_url = Page(client.get(f"/s/{view_token}")).preview_tags["og:image"]

    assert client.get(picture_url).content.startswith(b"\x89PNG")


def test_picture_is_not_a_content_edit(owner):
    summary = owner.get_summary()

    key = upload_plan_picture(owner.account, owner.plan_id)

    assert owner.get_summary() == summary | {"thumbnailKey": key}


def test_page_is_neither_indexed_nor_cached_nor_sent_as_a_referrer(client, view_token):
    headers = client.get(f"/s/{view_token}").headers

    assert "noindex" in headers["X-Robots-Tag"]
    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_revoked_page_reveals_nothing_of_the_plan(client, owner, view_token):
    revoke_link(owner, view_token)

    response = client.get(f"/s/{view_token}")

    assert "This link is no longer active" in Page(response).texts
    assert "Flat" not in response.text


def test_unknown_link_has_a_page_of_its_own(client):
    assert "We can\u2019t find this link" in Page(client.get(f"/s/{UNKNOWN_TOKEN}")).texts


def test_apple_file_names_the_configured_app(client, settings):
    settings.apple_app_id = "TEAM123456.app.roomwright"

    assert client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.roomwright"], "components": [{"/": "/s/*"}]}
    ]


def test_android_file_names_the_configured_certificates(client, settings):
    settings.android_certificate_fingerprints = ["AB:CD"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.roomwright",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
