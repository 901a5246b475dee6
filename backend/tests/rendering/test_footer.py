from io import BytesIO

import pytest
from PIL import Image

from roomwright.billing.grants import grant_tier
from roomwright.billing.tiers import Tier
from roomwright.rendering import processor
from tests.helpers import get_error
from tests.jobs.helpers import get_job
from tests.rendering.helpers import has_footer


def get_image(chat, job_id, **parameters):
    return chat.account.request("GET", f"/renderings/{job_id}/image", params=parameters)


@pytest.mark.parametrize(("size", "width"), [("full", 1280), ("thumbnail", 640)])
def test_picture_has_the_footer_by_default(chat, size, width):
    response = get_image(chat, chat.render_prompt("coastal"), size=size)

    assert has_footer(response)
    assert Image.open(BytesIO(response.content)).width == width


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_plus_is_refused_a_picture_without_the_footer(chat, size):
    response = get_image(chat, chat.render_prompt("coastal"), size=size, hasFooter=False)

    assert get_error(response) == (402, "subscription_required")


def test_stored_picture_is_not_served_by_its_key(chat):
    image_key = get_job(chat.account, chat.render_prompt("coastal"))["result"]["imageKey"]

    assert chat.account.request("GET", f"/media/{image_key}").status_code == 404


def test_upgrade_removes_the_footer_from_an_earlier_picture(chat, session):
    job_id = chat.render_prompt("coastal")
    grant_tier(session, chat.account.id, Tier.PROFESSIONAL)
    session.commit()

    assert not has_footer(get_image(chat, job_id, hasFooter=False))


def test_unfinished_rendering_has_no_picture(chat):
    job_id = chat.post_prompt("coastal").json()["id"]

    assert get_error(get_image(chat, job_id)) == (404, "not_found")


@pytest.mark.parametrize(("tier", "expected"), [(Tier.PLUS, True), (Tier.PROFESSIONAL, False)])
def test_preview_has_the_footer_of_the_tier(create_chat, run_job, monkeypatch, tier, expected):
    chat = create_chat(tier)
    job_id = chat.post_prompt("coastal").json()["id"]
    previews = []

    def render_image(*_, on_preview, **__):
        picture = Image.new("RGB", (320, 180), "white")
        on_preview(picture)
        preview_key = get_job(chat.account, job_id)["previewKey"]
        previews.append(chat.account.request("GET", f"/media/{preview_key}"))
        return picture

    monkeypatch.setattr(processor, "render_image", render_image)
    run_job(job_id)

    assert [has_footer(preview) for preview in previews] == [expected]
