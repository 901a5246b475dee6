"""A small catalogue with known attributes. Its models cannot be built."""

from roomwright.catalog.families import ModelSpec, Variant
from roomwright.catalog.families.definition import define_product
from roomwright.catalog.seed import write_definitions
from roomwright.catalog.taxonomy import get_colors


def create_spec(name, size):
    width, depth, height = size
    return ModelSpec("sample", {"name": name, "width": width, "depth": depth, "height": height})


def define_sample(name, category, size, **overrides):
    values = {
        "brand": "nordic",
        "model": create_spec(name, size),
        "construction": name,
        "colors": get_colors("white", "black"),
        "materials": ("wood",),
    }
    return define_product(name=name, category=category, **values | overrides)


SOFA_SIZE = (210, 90, 80)
FREE_SOFA = define_sample(
    "Arden 3-seat sofa",
    "sofas",
    SOFA_SIZE,
    materials=("linen",),
    free=True,
    variants=(
        Variant("square", "Square arms", create_spec("Arden 3-seat sofa", SOFA_SIZE)),
        Variant("rolled", "Rolled arms", create_spec("Arden 3-seat sofa", (225, 90, 80))),
    ),
)
PAID_SOFA = define_sample(
    "Belgrave 2-seat sofa", "sofas", (160, 90, 80), brand="luxe", materials=("velvet",)
)
RUG = define_sample("Fen rug", "rugs", (213, 152, 1), materials=("wool",), free=True)
FRIDGE = define_sample(
    "Polar fridge", "refrigerators", (60, 65, 185), resizable=False, free=True, materials=("metal",)
)
SAMPLE_PRODUCTS = (
    FREE_SOFA,
    PAID_SOFA,
    RUG,
    FRIDGE,
    define_sample(
        "Mayfair 4-seat sofa",
        "sofas",
        (260, 100, 80),
        brand="luxe",
        materials=("velvet",),
        colors=get_colors("emerald"),
    ),
    define_sample("Moor rug", "rugs", (300, 200, 1), materials=("jute",)),
    define_sample("Quill desk", "desks", (180, 80, 75), materials=("oak",)),
    define_sample("Nook desk", "desks", (90, 50, 75), materials=("metal",)),
    define_sample("Pivot task chair", "office-chairs", (65, 65, 100)),
    define_sample("Haven armchair", "armchairs", (80, 80, 85), keywords=("tufted",)),
    define_sample("Cove armchair", "armchairs", (75, 80, 85)),
    define_sample("Glow table lamp", "table-lamps", (25, 25, 45)),
    define_sample("Dusk nightstand", "nightstands", (45, 40, 55)),
    define_sample("Tread shoe cabinet", "shoe-storage", (80, 25, 110)),
)


def seed_samples(session, definitions=SAMPLE_PRODUCTS, digest="samples"):
    write_definitions(session, definitions, digest)
    session.commit()
