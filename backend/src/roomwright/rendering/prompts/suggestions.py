"""Replies worth trying next. Each one changes the picture that it is offered for."""

from roomwright.rendering.prompts.room import may_be_in_view
from roomwright.rendering.scene_input import SceneInput
from roomwright.rendering.style import (
    MAX_LIGHT_LEVEL,
    Decor,
    FlooringMaterial,
    FurnitureKind,
    FurnitureMaterial,
    RenderStyle,
    TimeOfDay,
)

MAX_SUGGESTION_COUNT = 7


def suggest_replies(style: RenderStyle, scene: SceneInput) -> list[str]:
    kinds = {
        kind for kind in (FurnitureKind.SOFA, FurnitureKind.RUG) if may_be_in_view(scene, kind)
    }
    shown_kinds = kinds.difference(style.hidden_kinds)
    sofa = style.furniture.get(FurnitureKind.SOFA)
    is_leather = sofa is not None and sofa.material is FurnitureMaterial.LEATHER
    is_late = style.time_of_day in (TimeOfDay.EVENING, TimeOfDay.NIGHT)
    candidates = {
        "Warmer": style.warmth < MAX_LIGHT_LEVEL,
        "Morning light" if is_late else "At sunset": True,
        "Add some plants": Decor.PLANTS not in style.added_decor,
        "Make the sofa navy leather": FurnitureKind.SOFA in shown_kinds and not is_leather,
        "Sage walls": style.walls.color is None,
        "Turn left a bit": not scene.is_cutaway,
        "Herringbone floor": style.floor.material is not FlooringMaterial.HERRINGBONE,
        "Brighter": style.brightness < MAX_LIGHT_LEVEL,
        "No rug": FurnitureKind.RUG in shown_kinds,
    }
    replies = [reply for reply, is_useful in candidates.items() if is_useful]
    return replies[:MAX_SUGGESTION_COUNT]
