import pytest

from roomwright.catalog.importing.entries import Failure, SourceError
from roomwright.catalog.importing.manifest import read_manifest
from tests.catalog_import.model_files import HEADER


@pytest.fixture
def read_text(tmp_path):
    (tmp_path / "a.glb").touch()

    def read(text, encoding="utf-8"):
        path = tmp_path / "manifest.csv"
        path.write_bytes(text.encode(encoding))
        return list(read_manifest(path))

    return read


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_reads_spreadsheet_encodings(read_text, encoding):
    [(_, entry)] = read_text(f"{HEADER}\r\na.glb,Café table,Zoë,CC0\r\n", encoding)

    assert (entry.name, entry.author) == ("Café table", "Zoë")


@pytest.mark.parametrize("delimiter", [";", "\t"])
def test_finds_header_below_title_rows(read_text, delimiter):
    text = "Spring range\n,,,\nFile,Name,Author,Licence\na.glb,Desk,Ada,CC0\n,,,\n"

    [(location, entry)] = read_text(text.replace(",", delimiter))

    assert (location, entry.name) == ("line 4", "Desk")


@pytest.mark.parametrize(
    ("heading", "cell", "expected_cm"),
    [
        ("width", "120,5", 120.5),
        ("width", "1.2 m", 120),
        ("width", "48 in", 121.92),
        ("Width (mm)", "1 200", 120),
        ("width_mm", "120cm", 120),
    ],
)
def test_reads_length_with_unit_of_cell_or_heading(read_text, heading, cell, expected_cm):
    [(_, entry)] = read_text(f'{HEADER},{heading}\na.glb,Desk,Ada,CC0,"{cell}"')

    assert entry.width == expected_cm


@pytest.mark.parametrize(
    ("record", "expected_reason"),
    [
        ("a.glb,Desk,Ada,,120", "license is missing"),
        ("b.glb,Desk,Ada,CC0,120", "'b.glb' does not exist"),
        ("../a.glb,Desk,Ada,CC0,120", "outside the source's directory"),
        ("a.glb,Desk,Ada,CC0,wide", "'wide' is not a number"),
        ("a.glb,Desk,Ada,CC0,1.200 mm", "ambiguous"),
        ("a.glb,Desk,Ada,CC0,12 m", "less than or equal to 1000"),
        ("a.glb,Desk,Ada,CC0,120,5", "6 cells for 5 columns"),
    ],
)
def test_reports_bad_row(read_text, record, expected_reason):
    [failure] = read_text(f"{HEADER},width\n{record}")

    assert isinstance(failure, Failure)
    assert expected_reason in failure.reason


def test_rejects_manifest_without_required_headings(read_text):
    with pytest.raises(SourceError, match="file, name, author, license"):
        read_text("file,name\na.glb,Desk")
