"""Carries out style instructions. Each changes only what it names."""

from collections.abc import Sequence

from roomwright.rendering.palettes import STYLE_PRESETS, resolve_palette
from roomwright.rendering.prompts.answer import TARGET_NAMES, AnswerBuilder
from roomwright.rendering.prompts.finishes import (
    describe_finish,
    get_finish,
    replace_finish,
    resolve_finish,
)
from roomwright.rendering.prompts.instructions import (
    AdjustLight,
    Amount,
    ClearFinish,
    MoveFurniture,
    RemoveMaterial,
    SetFinish,
    SetInteriorStyle,
    SetTime,
    SetVisibility,
    StyleInstruction,
)
from roomwright.rendering.prompts.parse_finishes import DECOR_BY_KIND
from roomwright.rendering.prompts.room import list_items
from roomwright.rendering.prompts.terms import Material, Surface, Target
from roomwright.rendering.scene_input import SceneInput
from roomwright.rendering.style import (
    MAX_LIGHT_LEVEL,
    FlooringMaterial,
    FurnitureKind,
    FurnitureMaterial,
    RenderStyle,
)

HARD_MATERIALS = (FurnitureMaterial.WOOD, FurnitureMaterial.METAL, FurnitureMaterial.MARBLE)
UPHOLSTERED_KINDS = (FurnitureKind.SOFA, FurnitureKind.ARMCHAIR)
LIGHT_WORDS = {
    ("warmth", 1): ("warmer", "warm"),
    ("warmth", -1): ("cooler", "cool"),
    ("brightness", 1): ("brighter", "bright"),
    ("brightness", -1): ("dimmer", "dim"),
}


class StyleEditor:
    """`subjects` are the targets named last, to which "make it navy" refers."""

    def __init__(
        self,
        style: RenderStyle,
        subjects: Sequence[Target],
        scene: SceneInput,
        answer: AnswerBuilder,
    ) -> None:
        self.style = style
        self.subjects = tuple(subjects)
        self.scene = scene
        self.answer = answer

    def apply_instruction(self, instruction: StyleInstruction) -> None:
        match instruction:
            case SetInteriorStyle():
                self._set_interior_style(instruction)
            case SetTime(time_of_day):
                self._update_style(time_of_day=time_of_day)
                self.answer.add_change("time", time_of_day)
            case AdjustLight():
                self._adjust_light(instruction)
            case SetFinish():
                self._set_finish(instruction)
            case ClearFinish(targets):
                self.copy_finishes(RenderStyle(), targets, "reset")
            case RemoveMaterial(material):
                self._remove_material(material)
            case SetVisibility(targets, is_visible=True):
                self._show_targets(targets)
            case SetVisibility(targets):
                self._hide_targets(targets)
            case MoveFurniture():
                self.answer.add_note("Furniture is moved in the plan editor.")

    def copy_finishes(self, source: RenderStyle, targets: Sequence[Target], outcome: str) -> None:
        for target in targets:
            finish = get_finish(source, target)
            if finish != get_finish(self.style, target):
                self.style = replace_finish(self.style, target, finish)
                self.answer.add_change(target, f"{TARGET_NAMES[target]} {outcome}")

    def _update_style(self, **fields: object) -> None:
        self.style = self.style.model_copy(update=fields)

    def _set_interior_style(self, instruction: SetInteriorStyle) -> None:
        name = STYLE_PRESETS[instruction.style].name
        if not instruction.is_negated:
            self._update_style(interior_style=instruction.style)
            self.answer.add_change("style", name)
        elif self.style.interior_style is instruction.style:
            self._update_style(interior_style=None)
            self.answer.add_change("style", f"{name} style removed")

    def _adjust_light(self, light: AdjustLight) -> None:
        key = f"{light.axis}{light.step}"
        # "Warm and cosy" is one step.
        if key in self.answer.changes:
            return
        level: int = getattr(self.style, light.axis)
        # "Warm" from a cool picture must end warm, while "warmer" takes one step.
        is_opposite = not light.is_comparative and level * light.step < 0
        change = light.step * (2 if light.amount is Amount.LARGE else 1)
        new_level = max(
            -MAX_LIGHT_LEVEL, min(MAX_LIGHT_LEVEL, change + (0 if is_opposite else level))
        )
        comparative, plain = LIGHT_WORDS[light.axis, light.step]
        if new_level == level:
            self.answer.add_note(f"The light is as {plain} as it goes.")
        else:
            self._update_style(**{light.axis: new_level})
            self.answer.add_change(key, f"{comparative if light.is_comparative else plain} light")

    def _is_present(self, target: Target) -> bool:
        if isinstance(target, Surface):
            return True
        return DECOR_BY_KIND.get(target) in self.style.added_decor or bool(
            list_items(self.scene, {target})
        )

    def _select_present(self, targets: Sequence[Target]) -> list[Target]:
        present = [target for target in dict.fromkeys(targets) if self._is_present(target)]
        if not present:
            self.answer.add_note(f"This plan has no {TARGET_NAMES[targets[0]]}.")
        return present

    def _choose_subjects(self, materials: Sequence[Material]) -> Sequence[Target]:
        if not materials:
            return self.subjects or (Surface.WALLS,)
        material = min(materials, key=lambda material: material.rank)
        fitting = [target for target in self.subjects if material.get_value(target)]
        return fitting or (material.target,)

    def _set_finish(self, instruction: SetFinish) -> None:
        targets = instruction.targets or self._choose_subjects(instruction.materials)
        # "Walnut furniture" leaves the upholstery alone.
        if any(material.furniture in HARD_MATERIALS for material in instruction.materials):
            targets = [target for target in targets if target not in UPHOLSTERED_KINDS] or targets
        self._show_targets(
            [kind for kind in DECOR_BY_KIND if kind in targets and not self._is_present(kind)]
        )
        self.subjects = tuple(self._select_present(targets))
        for target in self.subjects:
            finish = resolve_finish(self.style, self.scene, target, instruction)
            if finish is None:
                name = instruction.materials[0].name
                self.answer.add_note(f"The {TARGET_NAMES[target]} can\u2019t be {name}.")
                continue
            self.style = replace_finish(self.style, target, finish)
            hidden_kinds = [kind for kind in self.style.hidden_kinds if kind is not target]
            self._update_style(hidden_kinds=hidden_kinds)
            self.answer.add_change(target, describe_finish(target, instruction), finish.color)

    def _remove_material(self, material: Material) -> None:
        targets = [
            target
            for target in (*Surface, *self.style.furniture)
            if material.get_value(target) is not None
            and get_finish(self.style, target).material is material.get_value(target)
        ]
        is_carpeted = resolve_palette(self.style).floor.material is FlooringMaterial.CARPET
        if material.floor is FlooringMaterial.CARPET and not is_carpeted:
            self._hide_targets([FurnitureKind.RUG])
        self.copy_finishes(RenderStyle(), targets, "reset")

    def _hide_targets(self, targets: Sequence[Target]) -> None:
        for target in self._select_present(targets):
            if isinstance(target, Surface):
                self.answer.add_note(f"Name a colour or a material for the {target}.")
            elif target not in self.style.hidden_kinds:
                decor = DECOR_BY_KIND.get(target)
                self._update_style(
                    hidden_kinds=[*self.style.hidden_kinds, target],
                    added_decor=[other for other in self.style.added_decor if other is not decor],
                )
                self.answer.add_change(target, f"No {TARGET_NAMES[target]}")

    def _show_targets(self, targets: Sequence[Target]) -> None:
        hidden_kinds = [kind for kind in self.style.hidden_kinds if kind not in targets]
        for target in targets:
            name = TARGET_NAMES[target]
            decor = DECOR_BY_KIND.get(target) if isinstance(target, FurnitureKind) else None
            if target in self.style.hidden_kinds and self._is_present(target):
                self.answer.add_change(target, f"{name} back")
            elif decor and decor not in self.style.added_decor:
                self._update_style(added_decor=[*self.style.added_decor, decor])
                added_name = "floor lamp" if target is FurnitureKind.LAMP else name
                self.answer.add_change(f"{target} added", f"{added_name} added")
            elif isinstance(target, Surface):
                self.copy_finishes(RenderStyle(), [target], "reset")
            elif hidden_kinds == self.style.hidden_kinds:
                self.answer.add_note("To add furniture, place it in your plan from the catalogue.")
        self._update_style(hidden_kinds=hidden_kinds)
