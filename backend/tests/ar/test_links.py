from datetime import datetime, timedelta
from urllib.parse import parse_qs, urlsplit

import pytest

from roomwright.ar import router
from tests.ar.helpers import SOFA, create_links, request_links
from tests.helpers import get_error


def get_token(url):
    return url.split("/")[-2]


def test_links_need_a_session(client):
    assert get_error(client.post("/ar/links", json={})) == (401, "unauthenticated")


@pytest.mark.usefixtures("subscriber")
def test_free_tier_gets_no_links(account):
    assert get_error(request_links(account)) == (402, "subscription_required")


@pytest.mark.parametrize("overrides", [{"productId": "unknown"}, {"variant": "unknown"}])
def test_unknown_product_or_variant_is_not_found(subscriber, overrides):
    assert get_error(request_links(subscriber, **overrides)) == (404, "not_found")


@pytest.mark.parametrize("overrides", [{"widthCm": 0}, {"heightCm": 1001}, {"color": "red"}])
def test_invalid_appearance_is_refused(subscriber, overrides):
    assert get_error(request_links(subscriber, **overrides)) == (422, "validation_failed")


def test_scene_viewer_url_names_the_glb_and_locks_scaling(subscriber):
    links = create_links(subscriber)

    assert parse_qs(urlsplit(links["sceneViewerUrl"]).query) == {
        "file": [links["glbUrl"]],
        "mode": ["ar_preferred"],
        "resizable": ["false"],
        "title": [SOFA.name],
    }


def test_quick_look_page_links_to_the_usdz_with_scaling_locked(client, subscriber):
    page = client.get(create_links(subscriber)["quickLookUrl"])

    assert '<a rel="ar" href="model.usdz#allowsContentScaling=0"' in page.text


def test_quick_look_page_escapes_the_product_name(client, subscriber):
    page = client.get(create_links(subscriber)["quickLookUrl"])

    assert "<h1>Arden &lt;b&gt;&quot;sofa&quot;&lt;/b&gt; &amp; co</h1>" in page.text
    assert "<b>" not in page.text


@pytest.mark.parametrize(
    ("units", "expected"),
    [("metric", "237 &times; 101 &times; 79 cm"), ("imperial", "93 &times; 40 &times; 31 in")],
)
def test_quick_look_page_shows_the_size_in_the_account_units(client, subscriber, units, expected):
    subscriber.request("PATCH", "/account", json={"units": units}).raise_for_status()

    assert expected in client.get(create_links(subscriber)["quickLookUrl"]).text


@pytest.mark.parametrize("url_name", ["glbUrl", "usdzUrl", "quickLookUrl"])
def test_expired_url_is_not_found(client, subscriber, time_machine, url_name):
    links = create_links(subscriber)

    time_machine.move_to(datetime.fromisoformat(links["expiresAt"]) + timedelta(seconds=1))

    assert client.get(links[url_name]).status_code == 404


def test_url_with_the_claims_of_another_link_is_not_found(client, subscriber):
    url = create_links(subscriber)["glbUrl"]
    other_url = create_links(subscriber, widthCm=100)["glbUrl"]

    altered_url = url.replace(get_token(url).split(".")[1], get_token(other_url).split(".")[1])

    assert get_error(client.get(altered_url)) == (404, "not_found")


def test_link_token_is_not_an_access_token(client, subscriber):
    token = get_token(create_links(subscriber)["glbUrl"])

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthenticated")


def test_links_are_rate_limited_per_account(subscriber, settings):
    settings.ar_link_limit_per_account = "1/hour"
    create_links(subscriber)

    assert get_error(request_links(subscriber)) == (429, "rate_limited")


def test_downloads_are_rate_limited_per_link(client, subscriber, monkeypatch):
    monkeypatch.setattr(router, "DOWNLOAD_LIMIT_PER_LINK", "1/hour")
    url = create_links(subscriber)["glbUrl"]
    client.get(url).raise_for_status()

    assert get_error(client.get(url)) == (429, "rate_limited")
