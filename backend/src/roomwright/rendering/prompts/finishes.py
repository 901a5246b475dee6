"""Reads, computes and writes the colour and material of one target."""

from roomwright.rendering.palettes import resolve_palette
from roomwright.rendering.prompts.answer import TARGET_NAMES
from roomwright.rendering.prompts.colors import shade_color
from roomwright.rendering.prompts.instructions import SetFinish
from roomwright.rendering.prompts.room import find_plan_color, find_surface_mesh
from roomwright.rendering.prompts.terms import Surface, Target
from roomwright.rendering.scene_input import SceneInput
from roomwright.rendering.style import (
    FloorFinish,
    FlooringMaterial,
    FurnitureFinish,
    Palette,
    RenderStyle,
    SurfaceFinish,
    SurfaceMaterial,
)

Finish = SurfaceFinish | FloorFinish | FurnitureFinish

WOODEN_MATERIALS = ("wood", "planks", "herringbone")
# Each pair is the comparative and the plain form.
SHADE_WORDS = {
    ("warmth", 1): ("warmer", "warm"),
    ("warmth", -1): ("cooler", "cool"),
    ("brightness", 1): ("lighter", "light"),
    ("brightness", -1): ("darker", "dark"),
}


def get_finish(palette: Palette, target: Target) -> Finish:
    if isinstance(target, Surface):
        finish: Finish = getattr(palette, target)
        return finish
    return palette.furniture.get(target, FurnitureFinish())


def replace_finish(style: RenderStyle, target: Target, finish: Finish) -> RenderStyle:
    if isinstance(target, Surface):
        return style.model_copy(update={target.value: finish})
    furniture = {kind: other for kind, other in style.furniture.items() if kind is not target}
    is_empty = finish == FurnitureFinish()
    return style.model_copy(
        update={"furniture": furniture | ({} if is_empty else {target: finish})}
    )


def _get_shown_color(style: RenderStyle, scene: SceneInput, target: Target) -> str:
    return get_finish(resolve_palette(style), target).color or find_plan_color(scene, target)


def resolve_finish(
    style: RenderStyle, scene: SceneInput, target: Target, instruction: SetFinish
) -> Finish | None:
    """Return the target's new finish, or None if it is given only materials that do not fit."""
    materials = sorted(
        (material for material in instruction.materials if material.get_value(target)),
        key=lambda material: material.rank,
    )
    if not (materials or instruction.color or instruction.shades or instruction.source):
        return None
    is_wooden = get_finish(resolve_palette(style), target).material in WOODEN_MATERIALS
    keeps_wood_color = is_wooden and not instruction.shades
    implied_colors = [
        material.color
        for material in materials
        if material.color and not (material.is_generic_wood and keeps_wood_color)
    ]
    color = implied_colors[-1] if implied_colors else None
    if instruction.color:
        color = instruction.color.hex
    elif instruction.source:
        color = _get_shown_color(style, scene, instruction.source)
    for shade in instruction.shades:
        color = shade_color(color or _get_shown_color(style, scene, target), shade)

    finish = get_finish(style, target)
    material = materials[0].get_value(target) if materials else finish.material
    return finish.model_copy(update={"color": color or finish.color, "material": material})


def keep_finish(
    style: RenderStyle, earlier_style: RenderStyle, scene: SceneInput, target: Target
) -> RenderStyle:
    """Return `style` with the finish that `target` showed under `earlier_style`."""
    finish = get_finish(resolve_palette(earlier_style), target)
    if finish == get_finish(resolve_palette(style), target):
        return style
    material = finish.material
    # Without a material of its own, the target would take the new preset's.
    if material is None and target is Surface.FLOOR:
        mesh = find_surface_mesh(scene, Surface.FLOOR)
        material = FlooringMaterial(mesh.material) if mesh else None
    elif material is None and isinstance(target, Surface):
        material = SurfaceMaterial.PAINT
    color = _get_shown_color(earlier_style, scene, target)
    kept_finish = finish.model_copy(update={"color": color, "material": material})
    return replace_finish(style, target, kept_finish)


def describe_finish(target: Target, instruction: SetFinish) -> str:
    if instruction.source:
        return f"{TARGET_NAMES[target]} to match the {TARGET_NAMES[instruction.source]}"
    words = [
        SHADE_WORDS[shade.axis, shade.step][not shade.is_comparative]
        for shade in instruction.shades
    ]
    if instruction.color:
        words.append(instruction.color.name)
    words += [material.name for material in instruction.materials if material.get_value(target)]
    return " ".join([*dict.fromkeys(words), TARGET_NAMES[target]])
