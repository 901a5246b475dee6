"""Media storage on Amazon S3 or a compatible store."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from roomwright.media.storage import MediaStorageError

CLIENT_CONFIG = Config(
    signature_version="s3v4",
    connect_timeout=5,
    read_timeout=15,
    retries={"mode": "standard"},
    max_pool_connections=40,
    # Many compatible stores refuse the checksums that boto3 sends by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)
MISSING_KEY_CODES = ("NoSuchKey", "404")


class S3Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="s3_", env_ignore_empty=True, hide_input_in_errors=True
    )

    bucket: str
    region: str = "us-east-1"
    # None for Amazon S3.
    endpoint_url: HttpUrl | None = None
    access_key_id: str
    secret_access_key: SecretStr


class S3MediaStorage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.Session().client(
            "s3",
            region_name=settings.region,
            endpoint_url=str(settings.endpoint_url) if settings.endpoint_url else None,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def write_object(self, key: str, content: bytes, content_type: str) -> None:
        with _translate_errors():
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )

    def read_object(self, key: str) -> bytes | None:
        with _translate_errors(ignored_codes=MISSING_KEY_CODES):
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
        return None

    def has_object(self, key: str) -> bool:
        with _translate_errors(ignored_codes=MISSING_KEY_CODES):
            self._client.head_object(Bucket=self._bucket, Key=key)
            return True
        return False

    def delete_object(self, key: str) -> None:
        with _translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def create_upload_url(self, key: str, byte_count: int, lifetime: timedelta) -> str:
        # `ContentLength` becomes a signed header, so the store refuses any other size.
        return self._client.generate_presigned_url(
            "put_object",
            Params={"Bucket": self._bucket, "Key": key, "ContentLength": byte_count},
            ExpiresIn=int(lifetime.total_seconds()),
        )


@contextmanager
def _translate_errors(ignored_codes: tuple[str, ...] = ()) -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        if error.response["Error"]["Code"] not in ignored_codes:
            raise MediaStorageError(str(error)) from error
    except BotoCoreError as error:
        raise MediaStorageError(str(error)) from error
