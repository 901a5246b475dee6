from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

import boto3
import pytest
from moto import mock_aws

from roomwright.media.s3 import S3MediaStorage, S3Settings
from roomwright.media.storage import MediaStorageError

CREDENTIAL = "test"


def create_s3_storage(bucket):
    settings = S3Settings(bucket=bucket, access_key_id=CREDENTIAL, secret_access_key=CREDENTIAL)
    return S3MediaStorage(settings)


@pytest.fixture
def s3_storage(monkeypatch):
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    with mock_aws():
        session = boto3.Session(CREDENTIAL, CREDENTIAL, region_name="us-east-1")
        session.client("s3").create_bucket(Bucket="media")
        yield create_s3_storage("media")


@pytest.fixture(params=["s3_storage", "media_storage"])
def storage(request):
    return request.getfixturevalue(request.param)


def test_written_object_is_read_back(storage):
    storage.write_object("a/b.png", b"content", "image/png")

    assert (storage.has_object("a/b.png"), storage.read_object("a/b.png")) == (True, b"content")


def test_unknown_object_is_missing(storage):
    assert (storage.has_object("a/b.png"), storage.read_object("a/b.png")) == (False, None)


@pytest.mark.usefixtures("s3_storage")
def test_missing_bucket_is_an_error_rather_than_a_missing_object():
    with pytest.raises(MediaStorageError):
        create_s3_storage("other").read_object("a")


def test_deletion_can_be_repeated(storage):
    storage.write_object("a/b.png", b"content", "image/png")

    storage.delete_object("a/b.png")
    storage.delete_object("a/b.png")

    assert not storage.has_object("a/b.png")


def test_s3_upload_url_signs_the_length_and_expires(s3_storage):
    url = urlsplit(s3_storage.create_upload_url("uploads/a", 100, timedelta(minutes=10)))

    query = parse_qs(url.query)
    assert url.path.endswith("/uploads/a")
    assert query["X-Amz-SignedHeaders"] == ["content-length;host"]
    assert query["X-Amz-Expires"] == ["600"]
