import pytest

from tests.helpers import get_error

RATE_LIMITED = (429, "rate_limited")


@pytest.mark.parametrize("path", ["/catalog/products", "/catalog/facets"])
def test_search_is_limited_per_address(client, settings, path):
    settings.catalog_search_limit_per_address = "1/hour"
    client.get(path).raise_for_status()

    assert get_error(client.get(path)) == RATE_LIMITED


@pytest.mark.parametrize("kind", ["thumbnails", "symbols", "models"])
def test_assets_share_a_limit_per_address(client, settings, kind):
    settings.catalog_asset_limit_per_address = "1/hour"
    client.post("/catalog/products/lookup", json={"ids": []}).raise_for_status()

    assert get_error(client.get(f"/catalog/{kind}/key")) == RATE_LIMITED
