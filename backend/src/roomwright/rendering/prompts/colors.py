"""Arithmetic on `#RRGGBB` colours, in sRGB, where equal steps look about equal."""

from roomwright.rendering.prompts.instructions import AdjustLight, Amount

# What a colour moves toward, by axis and step.
SHADE_COLORS = {
    ("brightness", 1): "#FFFFFF",
    ("brightness", -1): "#000000",
    ("warmth", 1): "#E0A060",
    ("warmth", -1): "#80A8D8",
}
SHADE_RATIOS = {Amount.SMALL: 0.14, Amount.NORMAL: 0.28, Amount.LARGE: 0.5}
# "Dark walls" asks for more than "darker walls".
PLAIN_WORD_FACTOR = 1.5
WARMTH_FACTOR = 0.5


def mix_colors(first: str, second: str, ratio: float) -> str:
    channels = zip(bytes.fromhex(first[1:]), bytes.fromhex(second[1:]), strict=True)
    return "#" + bytes(round(a + (b - a) * ratio) for a, b in channels).hex().upper()


def shade_color(color: str, shade: AdjustLight) -> str:
    ratio = SHADE_RATIOS[shade.amount]
    if shade.axis == "warmth":
        ratio *= WARMTH_FACTOR
    elif not shade.is_comparative:
        ratio *= PLAIN_WORD_FACTOR
    return mix_colors(color, SHADE_COLORS[shade.axis, shade.step], ratio)
