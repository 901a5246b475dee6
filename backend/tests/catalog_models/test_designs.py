from roomwright.catalog.families.fittings.designs import load_designs
from roomwright.catalog.families.fittings.layout import parse_layout
from roomwright.catalog.families.storage import FAMILIES

SHELVES_TABLE = """
[bookcases]
family = "shelving"
frame = "steel"
[bookcases.designs]
"{shelf_count}-tier shelf" = { shelf_count = [4, 5], sizes = "80x30x180 90x30x180", brands = "zen" }
"""


def load_shelves(directory):
    (directory / "shelves.toml").write_text(SHELVES_TABLE)
    return list(load_designs(directory, FAMILIES))


def test_design_yields_product_per_option_and_size(tmp_path):
    names = [product.name.split(" ", 1)[1] for product in load_shelves(tmp_path)]

    assert names == [f"{count}-tier shelf, {width} cm" for count in (4, 5) for width in (80, 90)]


def test_sizes_of_design_share_construction(tmp_path):
    assert len({product.construction for product in load_shelves(tmp_path)}) == 2


def test_layout_divides_rows_by_weight_and_stacks_cells_downward():
    cells = parse_layout("3: door open+basket / drawer", width=100, bottom=10, top=90)

    assert [(cell.kind, cell.x, cell.bottom, cell.width, cell.height) for cell in cells] == [
        ("door", -25, 30, 50, 60),
        ("open", 25, 60, 50, 30),
        ("basket", 25, 30, 50, 30),
        ("drawer", 0, 10, 100, 20),
    ]


def test_pair_of_doors_has_handles_at_meeting_edges():
    assert [cell.handle_side for cell in parse_layout("door door", 100, 0, 100)] == [1, -1]
