import sys

import pytest

from roomwright.media import images
from tests.helpers import get_error
from tests.media.helpers import complete_upload, create_photo, send_upload


@pytest.fixture
def transcode_in_process():
    """Overrides the suite's fixture, so that these tests start the real process."""


def test_child_process_returns_the_reduced_image(account):
    key = send_upload(account, create_photo((6144, 200)))

    assert complete_upload(account, key).json() == {"key": key, "widthPx": 3072, "heightPx": 100}


def test_child_process_reports_its_refusal(account):
    key = send_upload(account, b"text")

    assert get_error(complete_upload(account, key)) == (422, "not_an_image")


def test_upload_can_be_completed_after_the_child_was_killed(account, monkeypatch):
    key = send_upload(account, create_photo())
    command = (sys.executable, "-c", "import signal; signal.raise_signal(signal.SIGKILL)")

    with monkeypatch.context() as patch:
        patch.setattr(images, "TRANSCODER_COMMAND", command)
        assert get_error(complete_upload(account, key)) == (503, "service_unavailable")

    assert complete_upload(account, key).status_code == 200


def test_child_past_its_timeout_is_reported_as_unavailable(account, monkeypatch):
    monkeypatch.setattr(images, "TRANSCODER_TIMEOUT_SECONDS", 0)

    response = complete_upload(account, send_upload(account, create_photo()))

    assert get_error(response) == (503, "service_unavailable")
