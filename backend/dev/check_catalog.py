"""Builds and checks every model: `python -m dev.check_catalog [CATEGORY...]`."""

import hashlib
import statistics
import time
from collections import Counter, defaultdict
from pathlib import Path
from typing import Annotated

import numpy as np
import typer

from roomwright.catalog.families import ModelSpec, ProductDefinition, list_product_definitions
from roomwright.catalog.families.registry import build_unfitted_model
from roomwright.catalog.modeling import Model, fit_model
from roomwright.catalog.modeling.glb import export_glb

MAX_TRIANGLE_COUNT = 20_000
# Fitting to the listed size may change a dimension by the larger of these two.
MAX_FIT_RATIO = 0.06
MAX_FIT_CM = 1.5


def find_model_problems(spec: ModelSpec, unfitted_model: Model) -> list[str]:
    problems = [
        f"{name} is {actual:.1f}, listed as {expected}"
        for name, expected, actual in zip(
            spec.size._fields, spec.size, unfitted_model.size, strict=True
        )
        if not abs(actual - expected) <= max(MAX_FIT_CM, MAX_FIT_RATIO * expected)
    ]
    if unfitted_model.triangle_count >= MAX_TRIANGLE_COUNT:
        problems.append(f"{unfitted_model.triangle_count} triangles")
    if any(
        not np.allclose(np.linalg.norm(part.mesh.normals, axis=1), 1, atol=1e-4)
        for part in unfitted_model.parts
    ):
        problems.append("normals are not of unit length")
    return problems


def hash_geometry(model: Model) -> str:
    """Hash the vertex positions to the millimetre, whatever their order and material."""
    vertices = np.concatenate([part.mesh.vertices for part in model.parts])
    millimeters = (vertices * 10).round().astype(np.int32)
    return hashlib.sha256(millimeters[np.lexsort(millimeters.T)].tobytes()).hexdigest()


def select_samples(products: list[ProductDefinition], count: int) -> list[ProductDefinition]:
    """Select about `count` evenly spread products of each family."""
    by_family = defaultdict(list)
    for product in products:
        by_family[product.model.family].append(product)
    return [
        product
        for members in by_family.values()
        for product in members[:: max(len(members) // count, 1)]
    ]


def check_catalog(
    categories: Annotated[list[str] | None, typer.Argument()] = None,
    sample: Annotated[int | None, typer.Option(help="Products to check per family.")] = None,
    glb_directory: Annotated[Path | None, typer.Option(help="Also write each GLB here.")] = None,
) -> None:
    products = [
        product
        for product in list_product_definitions()
        if not categories or product.category in categories
    ]
    id_counts = Counter(product.id for product in products)
    problems = [f"{key}: id is used {count} times" for key, count in id_counts.items() if count > 1]
    owners: dict[str, str] = {}
    triangle_counts, durations_ms = [], []
    for product in select_samples(products, sample) if sample else products:
        specs = [variant.model for variant in product.variants] or [product.model]
        for index, spec in enumerate(specs):
            start = time.process_time()
            unfitted_model = build_unfitted_model(spec.family, spec.parameters)
            model = fit_model(unfitted_model, *spec.size)
            durations_ms.append(1000 * (time.process_time() - start))
            triangle_counts.append(model.triangle_count)
            problems += [
                f"{product.id}: {problem}" for problem in find_model_problems(spec, unfitted_model)
            ]
            if glb_directory:
                (glb_directory / f"{product.id}.{index}.glb").write_bytes(export_glb(model))
            owner = product.id if index else owners.setdefault(hash_geometry(model), product.id)
            if owner != product.id:
                problems.append(f"{product.id}: same geometry as {owner}")
    print(*problems, sep="\n")
    print(
        f"{len(products)} products in {len({product.category for product in products})} categories,"
        f" {len({product.construction for product in products})} constructions,"
        f" {sum(product.free for product in products)} free\n"
        f"{len(durations_ms)} models built, {len(owners)} distinct product geometries\n"
        f"triangles: median {statistics.median(triangle_counts):.0f}, max {max(triangle_counts)}\n"
        f"CPU ms: median {statistics.median(durations_ms):.0f}, max {max(durations_ms):.0f}\n"
        f"{len(problems)} problems"
    )
    raise typer.Exit(1 if problems else 0)


if __name__ == "__main__":
    typer.run(check_catalog)
