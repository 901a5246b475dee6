from dataclasses import replace

import pytest
from sqlmodel import select

from roomwright.catalog import seed
from roomwright.catalog.models import CatalogModel, CatalogProduct
from roomwright.catalog.products import load_products
from tests.catalog.sample_products import FREE_SOFA, RUG, SAMPLE_PRODUCTS, create_spec, seed_samples


def list_listed_ids(session):
    return set(session.exec(select(CatalogProduct.id).where(CatalogProduct.is_listed)))


@pytest.fixture
def sample_definitions(monkeypatch):
    monkeypatch.setattr(seed, "list_product_definitions", lambda: SAMPLE_PRODUCTS)


@pytest.mark.usefixtures("sample_definitions")
def test_second_seed_writes_nothing(session):
    assert [seed.seed_catalog(session), seed.seed_catalog(session)] == [True, False]


@pytest.mark.usefixtures("sample_definitions")
def test_changed_generators_seed_again(session, monkeypatch):
    seed.seed_catalog(session)
    monkeypatch.setattr(seed, "get_generator_digest", lambda: "changed")

    assert seed.seed_catalog(session)


def test_retired_product_is_unlisted_and_still_loads(session):
    seed_samples(session)

    seed_samples(session, [RUG], digest="next")

    assert list_listed_ids(session) == {RUG.id}
    assert load_products(session, [FREE_SOFA.id])[FREE_SOFA.id].name == FREE_SOFA.name


def test_imported_product_stays_listed(session):
    seed_samples(session)
    session.get_one(CatalogProduct, FREE_SOFA.id).seed_digest = None
    session.commit()

    seed_samples(session, [RUG], digest="next")

    assert list_listed_ids(session) == {RUG.id, FREE_SOFA.id}


def test_changed_model_gets_a_new_key_and_keeps_the_old_one(session):
    seed_samples(session, [RUG])

    seed_samples(session, [replace(RUG, model=create_spec("Wider", (240, 170, 1)))], digest="next")

    assert len(session.exec(select(CatalogModel.key)).all()) == 2
    assert load_products(session, [RUG.id])[RUG.id].width_cm == 240
