"""Where each asset of a model lies in media storage."""

GLB_CONTENT_TYPE = "model/gltf-binary"
SYMBOL_CONTENT_TYPE = "application/json"
THUMBNAIL_CONTENT_TYPE = "image/webp"


def get_glb_key(model_key: str) -> str:
    return f"catalog/models/{model_key}.glb"


def get_symbol_key(model_key: str) -> str:
    return f"catalog/symbols/{model_key}.json"


def get_thumbnail_key(model_key: str, color: str) -> str:
    return f"catalog/thumbnails/{model_key}-{color.removeprefix('#')}.webp"
