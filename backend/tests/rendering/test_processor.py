from io import BytesIO

from PIL import Image, ImageStat

from tests.jobs.helpers import get_outcome


def test_prompt_reaches_the_pixels_of_the_real_renderer(chat, run_job, settings):
    settings.render_width_px, settings.render_sample_count = 96, 1
    job_id = chat.post_prompt("green walls").json()["id"]

    run_job(job_id)

    assert get_outcome(chat.account, job_id) == ("done", None)
    picture = Image.open(
        BytesIO(chat.account.request("GET", f"/renderings/{job_id}/image").content)
    )
    red, green, blue = ImageStat.Stat(picture.crop((30, 10, 66, 26))).mean
    assert picture.size == (96, 54)
    assert green > max(red, blue) + 10
