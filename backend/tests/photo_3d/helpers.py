from dataclasses import dataclass
from uuid import UUID, uuid4

from PIL import Image, ImageDraw

from roomwright.catalog.assets import keys
from roomwright.catalog.families import Size
from roomwright.jobs.schemas import JobKind
from roomwright.photo_3d.products import add_pending_product, get_product_id
from roomwright.photo_3d.schemas import ObjectResult
from tests.jobs.helpers import create_job
from tests.media.helpers import encode_image, upload_image

SIZE = Size(80, 70, 90)
COLOR = "#AA5533"


@dataclass(frozen=True)
class ObjectProduct:
    """Has the members that `create_item` reads."""

    object_id: str
    size = SIZE

    @property
    def id(self):
        return get_product_id(UUID(self.object_id))

    @property
    def url(self):
        return f"/objects/{self.object_id}"

    @property
    def model_url(self):
        return f"/objects/models/{self.id}"


def create_object_body(account, photo_key=None, **overrides):
    job_input = {
        "name": "My chair",
        "photoKey": photo_key or upload_image(account),
        "objectKind": "other",
        "widthCm": None,
    }
    return {"id": str(uuid4()), "kind": "photo_3d", "input": job_input | overrides}


def start_object(account, photo_key=None, **overrides):
    return ObjectProduct(create_job(account, create_object_body(account, photo_key, **overrides)))


def store_product(session, storage, object_id, owner_id):
    """Store a product whose assets are then served without a build."""
    key = get_product_id(object_id)
    add_pending_product(session, key, owner_id, size=SIZE, color=COLOR, category_id="armchairs")
    session.commit()
    storage.write_object(keys.get_glb_key(key), b"model", keys.GLB_CONTENT_TYPE)
    storage.write_object(keys.get_symbol_key(key), b'{"shapes":[]}', keys.SYMBOL_CONTENT_TYPE)
    storage.write_object(keys.get_thumbnail_key(key, COLOR), b"webp", keys.THUMBNAIL_CONTENT_TYPE)
    return key


def process_without_reconstruction(context, payload):
    with context.open_session() as session:
        product_id = store_product(session, context.storage, context.job_id, context.user_id)
    return ObjectResult(kind=JobKind.PHOTO_3D, product_id=product_id)


def list_objects(account):
    return account.get_json("/objects")


def look_up_object(account, product):
    response = account.request("POST", "/objects/lookup", json={"ids": [product.id]})
    return next(iter(response.raise_for_status().json()), None)


def get_model_status(account, product):
    return account.request("GET", product.model_url).status_code


def delete_object(account, product):
    return account.request("DELETE", product.url)


def upload_red_box(account, box):
    image = Image.new("RGB", (400, 300), "white")
    ImageDraw.Draw(image).rectangle(box, fill="#C02020")
    return upload_image(account, encode_image(image))
