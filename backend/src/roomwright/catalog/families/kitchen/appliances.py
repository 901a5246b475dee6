"""Refrigerators, cookers, dishwashers, microwaves and laundry machines."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import (
    BLACK_GLASS,
    CHROME,
    DISPLAY,
    GRAPHITE,
    IRON,
    PRIMARY_PAINT,
    STEEL,
)
from roomwright.catalog.families.fittings.layout import parse_layout
from roomwright.catalog.families.fittings.ovens import (
    GAS_HOB_HEIGHT,
    INDUCTION_HOB_HEIGHT,
    add_hob,
    add_oven_front,
)
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import (
    create_disc,
    create_hoop,
    create_plate,
    create_rounded_panel,
    repeat_along_x,
    repeat_along_y,
)
from roomwright.catalog.modeling import Model, ModelBuilder, create_box, create_handle

_DOOR_THICKNESS = 4
_HANDLE_PROJECTION = 2.8


class ApplianceParameters(BrandedParameters):
    # In the notation of `parse_layout`, with door, glass, drawer and oven cells.
    layout: str
    corner_radius: float = 0.8
    hob: Literal["none", "induction", "gas"] = "none"
    has_controls: bool = False
    has_dispenser: bool = False


class LaundryParameters(BrandedParameters):
    door: Literal["porthole", "square", "lid"] = "porthole"
    drum_count: int = 1


def _add_controls(builder: ModelBuilder, width: float, y: float, z: float) -> None:
    builder.add(BLACK_GLASS, create_plate(width * 0.26, 4.4, 0.5).translate(width * 0.27, y, z))
    builder.add(DISPLAY, create_plate(6, 1.8, 0.8, 0).translate(width * 0.27, y, z))
    builder.add(CHROME, create_disc(3, 2).translate(0, y, z))
    builder.add(PRIMARY_PAINT, create_plate(width * 0.28, 6, 0.8).translate(-width * 0.3, y, z))


def build_appliance(appliance: ApplianceParameters) -> Model:
    width, depth, height = appliance.size
    builder, radius = ModelBuilder(), appliance.corner_radius
    hob_height = {"none": 0, "induction": INDUCTION_HOB_HEIGHT, "gas": GAS_HOB_HEIGHT}
    top, foot = height - hob_height[appliance.hob], min(height * 0.05, 6)
    front = depth / 2 - _HANDLE_PROJECTION - _DOOR_THICKNESS
    body_z = (front - depth / 2) / 2
    body = create_rounded_panel(width, top - foot, front + depth / 2, radius)
    builder.add(PRIMARY_PAINT, body.translate(y=(top + foot) / 2, z=-depth / 2))
    builder.add(IRON, create_box(width - 4, foot + 1, front + depth / 2 - 3).translate(z=body_z))
    gasket = create_rounded_panel(width - 1.5, top - foot - 1.5, 1, radius)
    builder.add(IRON, gasket.translate(y=(top + foot) / 2, z=front))
    face = front + _DOOR_THICKNESS
    if appliance.hob != "none":
        builder.add(PRIMARY_PAINT, create_box(width, 2, depth - 2).translate(y=top - 1.95, z=-1))
        add_hob(builder, width - 3, top, is_gas=appliance.hob == "gas")
    if appliance.has_controls:
        top -= 11
        builder.add(PRIMARY_PAINT, create_plate(width, 10.6, 4, 0.6).translate(0, top + 5.6, front))
        _add_controls(builder, width, top + 5.6, face)

    for cell in parse_layout(appliance.layout, width, foot, top):
        center = (cell.x, cell.center_y, face)
        door = create_plate(cell.width - 0.5, cell.height - 0.7, _DOOR_THICKNESS, min(radius, 1.9))
        if radius > 2:
            door = create_rounded_panel(
                cell.width - 0.5, cell.height - 0.7, _DOOR_THICKNESS, radius
            )
        builder.add(PRIMARY_PAINT, door.translate(z=-_DOOR_THICKNESS).translate(*center))
        if cell.kind == "oven":
            add_oven_front(builder, cell.width - 4, cell.height - 5, (*center[:2], face - 1.5))
            continue
        if cell.kind == "drawer":
            handle = create_handle("bar", cell.width * 0.75).translate(y=cell.height / 2 - 6)
        else:
            handle = create_handle("bar", min(cell.height * 0.55, 60)).rotate_z(90)
            handle = handle.translate(x=cell.handle_side * (cell.width / 2 - 4.5))
        builder.add(CHROME, handle.translate(*center))
        if cell.kind == "glass":
            window = create_plate(cell.width - 14, cell.height - 10, 0.4).translate(x=2)
            rack = create_plate(cell.width - 17, 1.6, 0.7).translate(x=2)
            racks = repeat_along_y(rack, cell.height - 10, int(cell.height / 13))
            builder.add(BLACK_GLASS, window.translate(*center))
            builder.add(appliance.wood, racks.translate(*center))
    if appliance.has_dispenser:
        position = (-width * 0.27, height * 0.64, face)
        builder.add(BLACK_GLASS, create_plate(19, 32, 0.5).translate(*position))
        builder.add(STEEL, create_plate(13, 16, 0.8).translate(y=-5).translate(*position))
        builder.add(DISPLAY, create_plate(9, 2, 0.8).translate(y=10).translate(*position))
    return builder.build()


def build_laundry_machine(machine: LaundryParameters) -> Model:
    width, depth, height = machine.size
    builder, unit_height, face = ModelBuilder(), height / machine.drum_count, depth / 2 - 3
    for bottom in (index * unit_height for index in range(machine.drum_count)):
        body = create_box(width, unit_height - 1, depth - 3, 1.6)
        builder.add(PRIMARY_PAINT, body.translate(y=bottom + 1, z=-1.5))
        builder.add(IRON, create_box(width - 5, 2, depth - 8).translate(y=bottom, z=-1.5))
        for y in (bottom + 9, bottom + unit_height - 13):
            builder.add(GRAPHITE, create_plate(width - 2, 0.3, 0.2, 0).translate(y=y, z=face))
        _add_controls(builder, width, bottom + unit_height - 7, face)
        center, radius = (0, bottom + unit_height * 0.48, face), width * 0.33
        match machine.door:
            case "porthole":
                builder.add(CHROME, create_hoop(radius, 2.6).translate(z=0.4).translate(*center))
                builder.add(BLACK_GLASS, create_disc(radius, 1.8, 32).translate(*center))
                builder.add(
                    GRAPHITE, create_hoop(radius - 6, 1).translate(z=1.5).translate(*center)
                )
            case "square":
                door = create_rounded_panel(radius * 2.3, radius * 2.3, 2.6, 9)
                builder.add(BLACK_GLASS, door.translate(*center))
                builder.add(STEEL, create_hoop(radius - 4, 0.7).translate(z=2.3).translate(*center))
            case "lid":
                lid = create_box(width - 8, 1, depth - 16).translate(y=height - 0.5)
                builder.add(BLACK_GLASS, lid)
                rib = create_plate(3, unit_height * 0.55, 1.4, 0.6)
                builder.add(PRIMARY_PAINT, repeat_along_x(rib, width - 10, 4).translate(*center))
    return builder.build()


def build_microwave(microwave: ApplianceParameters) -> Model:
    width, depth, height = microwave.size
    builder, face, y = ModelBuilder(), depth / 2 - _HANDLE_PROJECTION, height / 2 + 0.5
    body = create_rounded_panel(width, height - 1, face + depth / 2, microwave.corner_radius)
    builder.add(PRIMARY_PAINT, body.translate(y=y, z=-depth / 2))
    builder.add(IRON, create_box(width - 8, 1.4, depth - 8))
    window = create_rounded_panel(width - 19, height - 8, 0.6, microwave.corner_radius)
    builder.add(BLACK_GLASS, window.translate(-6, y, face))
    if microwave.layout == "drawer":
        handle = create_handle("bar", width - 24).translate(-6, height - 3, face)
    else:
        handle = create_handle("bar", height - 9).rotate_z(90).translate(width / 2 - 13, y, face)
    dials = repeat_along_y(create_disc(2.2, 2, 16), height * 0.55, 2)
    builder.add(CHROME, handle, dials.translate(width / 2 - 6, y - 3, face))
    builder.add(DISPLAY, create_plate(7, 2.4, 0.4).translate(width / 2 - 6, height - 5.5, face))
    return builder.build()


APPLIANCE = Family("appliance", ApplianceParameters, build_appliance)
LAUNDRY_MACHINE = Family("laundry-machine", LaundryParameters, build_laundry_machine)
MICROWAVE = Family("microwave", ApplianceParameters, build_microwave)
