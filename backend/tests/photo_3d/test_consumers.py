"""A really reconstructed object, in the features that load its model."""

from io import BytesIO
from unittest.mock import patch

import numpy as np
import pytest
from PIL import Image
from pxr import Usd, UsdGeom

from roomwright.catalog.assets.keys import get_glb_key
from tests.ar.helpers import EXPECTED_BOUNDS, create_links
from tests.jobs.helpers import get_outcome
from tests.photo_3d.helpers import start_object, upload_red_box
from tests.plans.helpers import create_plan
from tests.rendering.helpers import create_scene, post_render


@pytest.fixture
def box(account, run_job):
    product = start_object(account, upload_red_box(account, (80, 90, 320, 210)), widthCm=120)
    run_job(product.object_id)
    return product


def test_usdz_has_the_object_at_the_requested_size(client, account, box, tmp_path):
    path = tmp_path / "object.usdz"

    path.write_bytes(client.get(create_links(account, productId=box.id)["usdzUrl"]).content)

    stage = Usd.Stage.Open(str(path))
    meshes = [UsdGeom.Mesh(prim) for prim in stage.Traverse() if prim.IsA(UsdGeom.Mesh)]
    points = np.concatenate([mesh.GetPointsAttr().Get() for mesh in meshes])
    assert [*points.min(axis=0), *points.max(axis=0)] == pytest.approx(EXPECTED_BOUNDS, abs=1e-4)


def test_rendering_shows_the_model_of_the_object(account, box, run_job, settings, media_storage):
    settings.render_width_px, settings.render_sample_count = 96, 1
    scene = create_scene(categories=["coffee-tables"])
    size = {"widthCm": 120, "depthCm": 40, "heightCm": 200}
    scene["items"][0] |= size | {"modelKey": box.id, "category": None, "color": "#C02020"}
    job_id = post_render(create_plan(account), "", scene=scene).raise_for_status().json()["id"]

    with patch.object(media_storage, "read_object", wraps=media_storage.read_object) as read_object:
        run_job(job_id)

    assert get_outcome(account, job_id) == ("done", None)
    read_object.assert_any_call(get_glb_key(box.id))
    picture = Image.open(BytesIO(account.request("GET", f"/renderings/{job_id}/image").content))
    red, green, blue = picture.getpixel((48, 27))
    assert red > 1.5 * max(green, blue)
