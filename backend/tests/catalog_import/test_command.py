import pytest
from typer.testing import CliRunner

from roomwright.catalog.modeling.glb import load_glb
from roomwright.cli import cli
from tests.catalog_import.model_files import HEADER, create_box, write_library


@pytest.fixture
def run_import(monkeypatch, engine, database_url, media_storage):
    monkeypatch.setattr("roomwright.cli.create_media_storage", lambda: media_storage)

    def run(source):
        arguments = ["import-catalog", str(source)]
        return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})

    return run


@pytest.fixture
def write_source(tmp_path):
    directory = tmp_path / "source"
    directory.mkdir()
    create_box().export(directory / "box.glb")
    (directory / "damaged.glb").write_bytes(b"glTF")

    def write(*records):
        (directory / "manifest.csv").write_text("\n".join([f"{HEADER},free", *records]))
        return directory

    return write


def list_products(client, query=""):
    return client.get("/catalog/products", params={"query": query}).json()["products"]


def test_search_finds_imported_product_with_its_credit(run_import, write_source, client):
    run_import(write_source("box.glb,Block couch,Ada,CC BY 4.0"))

    [product] = list_products(client, "sofa")

    assert product["credit"] == {"author": "Ada", "license": "CC BY 4.0"}


def test_api_serves_imported_model_at_listed_size(run_import, write_source, client):
    run_import(write_source("box.glb,Bench,Ada,CC0,yes"))
    [product] = list_products(client)

    model = load_glb(client.get(f"/catalog/models/{product['modelKey']}").content)

    assert model.size == pytest.approx((product["widthCm"], product["depthCm"], 45))


def test_repeated_import_updates_same_product(run_import, write_source, client):
    run_import(write_source("box.glb,Bench,Ada,CC0"))
    [original] = list_products(client)

    run_import(write_source("box.glb,Long bench,Ada,CC0"))

    assert list_products(client) == [original | {"name": "Long bench"}]


def test_bad_row_is_reported_while_others_are_imported(run_import, write_source, client):
    result = run_import(write_source("damaged.glb,Stool,Ada,CC0", "box.glb,Bench,Ada,CC0"))

    assert result.exit_code == 1
    assert "line 2: file 'damaged.glb' cannot be read" in result.stderr
    assert [product["name"] for product in list_products(client)] == ["Bench"]


def test_duplicate_id_is_reported(run_import, write_source):
    result = run_import(write_source("box.glb,Bench,Ada,CC0", "box.glb,Stool,Ada,CC0"))

    assert "line 3: id 'box' is already used" in result.stderr


def test_library_piece_gets_declared_size_and_library_license(run_import, tmp_path, client):
    properties = (
        "license=CC BY 3.0 © Atelier\nname#1=Desk\nmodel#1=/models/box.obj\ncreator#1=Zoë\n"
        "width#1=140\ndepth#1=70\nheight#1=75\n"
    )
    run_import(write_library(tmp_path / "office.sh3f", properties))

    [product] = list_products(client)

    assert (product["widthCm"], product["depthCm"], product["heightCm"]) == (140, 70, 75)
    assert product["credit"] == {"author": "Zoë", "license": "CC BY 3.0 © Atelier"}


def test_unreadable_library_is_reported(run_import, tmp_path):
    (tmp_path / "broken.sh3f").write_text("not a ZIP")

    result = run_import(tmp_path / "broken.sh3f")

    assert result.exit_code == 1
    assert "as a furniture library" in result.stderr
