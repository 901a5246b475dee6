import asyncio
from io import BytesIO

import pytest
from PIL import Image
from typer.testing import CliRunner

from roomwright.billing.tiers import Tier
from roomwright.catalog.assets import keys, prebuild
from roomwright.catalog.families import get_model_key, list_product_definitions
from roomwright.catalog.modeling.glb import load_glb
from roomwright.catalog.taxonomy import COLORS
from roomwright.cli import cli
from tests.catalog.sample_products import FREE_SOFA, PAID_SOFA, RUG, define_sample, seed_samples
from tests.helpers import get_error

SYMBOL = b'{"shapes": [{"rings": [[[0, 0], [0.5, 0], [0, 0.5]]], "color": null, "shade": 1}]}'


def get_key(spec):
    return get_model_key(spec.family, spec.parameters)


@pytest.fixture
def cached_samples(session, media_storage):
    seed_samples(session)
    for spec in (PAID_SOFA.model, *(variant.model for variant in FREE_SOFA.variants)):
        key = get_key(spec)
        media_storage.write_object(keys.get_glb_key(key), b"model", keys.GLB_CONTENT_TYPE)
        media_storage.write_object(keys.get_symbol_key(key), SYMBOL, keys.SYMBOL_CONTENT_TYPE)
        for color in (COLORS["white"], COLORS["navy"]):
            thumbnail_key = keys.get_thumbnail_key(key, color.hex)
            media_storage.write_object(thumbnail_key, color.id.encode(), "image/webp")


@pytest.fixture
def real_product(session):
    """A free product whose model can be built."""
    spec = list_product_definitions()[0].model
    definition = define_sample("Real sofa", "sofas", spec.size, model=spec, free=True)
    seed_samples(session, [definition])
    return definition


def test_uncached_model_is_built_at_its_listed_size(client, real_product):
    response = client.get(f"/catalog/models/{get_key(real_product.model)}")

    assert load_glb(response.content).size == pytest.approx(real_product.size, abs=1)


def test_build_command_without_products_names_the_remedy(engine, database_url):
    variables = dict.fromkeys(("S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"), "test")
    variables |= {"DATABASE_URL": database_url, "AWS_EC2_METADATA_DISABLED": "true"}

    result = CliRunner().invoke(cli, ["build-catalog-assets"], env=variables)

    assert (result.exit_code, "seed-catalog" in result.stderr) == (1, True)


def test_prebuild_stores_every_asset(session, media_storage, real_product):
    key = get_key(real_product.model)
    sources = prebuild.list_current_sources(session, None)

    errors = asyncio.run(prebuild.build_assets(media_storage, sources, 1, lambda: None))

    thumbnail = media_storage.read_object(keys.get_thumbnail_key(key, real_product.colors[0]))
    assert (errors, Image.open(BytesIO(thumbnail)).format) == ([], "WEBP")
    assert media_storage.has_object(keys.get_glb_key(key))
    assert media_storage.has_object(keys.get_symbol_key(key))


@pytest.mark.usefixtures("cached_samples")
class TestCachedAssets:
    def test_free_model_is_public_and_immutable(self, client):
        response = client.get(f"/catalog/models/{get_key(FREE_SOFA.model)}")

        assert response.content == b"model"
        assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"

    def test_paid_model_needs_a_token(self, client):
        response = client.get(f"/catalog/models/{get_key(PAID_SOFA.model)}")

        assert get_error(response) == (401, "unauthenticated")

    def test_paid_model_is_locked_on_the_free_tier(self, account):
        response = account.request("GET", f"/catalog/models/{get_key(PAID_SOFA.model)}")

        assert get_error(response) == (402, "product_locked")

    def test_subscriber_gets_a_paid_model_that_proxies_do_not_cache(self, create_account):
        url = f"/catalog/models/{get_key(PAID_SOFA.model)}"

        response = create_account(Tier.STARTER).request("GET", url)

        assert response.content == b"model"
        assert response.headers["Cache-Control"].startswith("private")

    @pytest.mark.parametrize(("query", "expected"), [("", b"white"), ("?color=2e3f5a", b"navy")])
    def test_thumbnail_uses_the_nearest_swatch(self, client, query, expected):
        url = f"/catalog/thumbnails/{get_key(PAID_SOFA.model)}{query}"

        assert client.get(url).content == expected

    def test_unknown_model_is_not_found(self, client):
        assert get_error(client.get("/catalog/symbols/unknown")) == (404, "not_found")

    def test_lookup_gives_a_symbol_per_variant_and_skips_unknown_ids(self, client):
        response = client.post("/catalog/products/lookup", json={"ids": ["unknown", FREE_SOFA.id]})

        [entry] = response.json()
        assert list(entry["symbols"]) == [get_key(variant.model) for variant in FREE_SOFA.variants]

    def test_lookup_survives_a_symbol_that_cannot_be_built(self, client):
        response = client.post("/catalog/products/lookup", json={"ids": [RUG.id, PAID_SOFA.id]})

        assert [len(entry["symbols"]) for entry in response.json()] == [0, 1]

    def test_handler_holds_no_connection_while_it_loads(self, app, client, monkeypatch):
        async def count_connections(_):
            return str(app.state.engine.pool.checkedout()).encode()

        monkeypatch.setattr(app.state.catalog_assets, "load_glb", count_connections)

        assert client.get(f"/catalog/models/{get_key(FREE_SOFA.model)}").content == b"0"
