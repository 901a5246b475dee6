"""The reconstruction's inputs, stages and error. The API imports them without loading OpenCV."""

from enum import StrEnum


class ObjectKind(StrEnum):
    """What the user says the piece is. It selects the designs that are fitted."""

    SOFA = "sofa"
    ARMCHAIR = "armchair"
    CHAIR = "chair"
    OFFICE_CHAIR = "office_chair"
    STOOL = "stool"
    TABLE = "table"
    DESK = "desk"
    BED = "bed"
    STORAGE = "storage"
    SHELVING = "shelving"
    LAMP = "lamp"
    OTHER = "other"


class ReconstructionStage(StrEnum):
    """The stages in the order in which they are reported."""

    SEGMENTING = "segmenting"
    FITTING = "fitting"
    COLORING = "coloring"


class NoObjectFoundError(Exception):
    """The photo has no region that stands out from its background."""
