"""Media storage in a directory, which outlives a reset of the database."""

import os
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Annotated
from uuid import uuid4

import jwt
from fastapi import APIRouter, Header, Request
from starlette.concurrency import run_in_threadpool

from roomwright.accounts.tokens import ALGORITHM, decode_token, load_signing_key
from roomwright.errors import ApiError, ErrorCode
from roomwright.limits import MAX_PHOTO_BYTES
from roomwright.settings import Settings

DEFAULT_MEDIA_DIRECTORY = Path(__file__).parent / "media"
UPLOAD_PATH = "/dev/uploads"
UPLOAD_AUDIENCE = "dev-upload"


def get_media_directory() -> Path:
    return Path(os.environ.get("MEDIA_DIRECTORY") or DEFAULT_MEDIA_DIRECTORY)


class DirectoryMediaStorage:
    def __init__(self, directory: Path, settings: Settings) -> None:
        self._directory = directory
        self._settings = settings

    def write_object(self, key: str, content: bytes, content_type: str) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        # A rename is atomic, so no reader sees part of a file.
        temporary_path = path.with_name(f".{uuid4().hex}")
        temporary_path.write_bytes(content)
        temporary_path.replace(path)

    def read_object(self, key: str) -> bytes | None:
        return (self._directory / key).read_bytes() if self.has_object(key) else None

    def has_object(self, key: str) -> bool:
        return (self._directory / key).is_file()

    def delete_object(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)

    def create_upload_url(self, key: str, byte_count: int, lifetime: timedelta) -> str:
        claims = {
            "aud": UPLOAD_AUDIENCE,
            "exp": datetime.now(UTC) + lifetime,
            "key": key,
            "byte_count": byte_count,
        }
        token = jwt.encode(claims, load_signing_key(self._settings), ALGORITHM)
        return self._settings.get_public_url(f"{UPLOAD_PATH}/{token}")

    def create_router(self) -> APIRouter:
        """Return the route of the upload URLs. It refuses what a presigned S3 URL refuses."""
        router = APIRouter(include_in_schema=False, max_body_size=MAX_PHOTO_BYTES)

        @router.put(UPLOAD_PATH + "/{token}")
        async def receive_upload(
            token: str, request: Request, authorization: Annotated[str | None, Header()] = None
        ) -> None:
            claims = decode_token(self._settings, token, UPLOAD_AUDIENCE, ErrorCode.NOT_FOUND)
            if authorization is not None:
                raise ApiError(ErrorCode.VALIDATION_FAILED, "Authorization must not be sent.")
            content = await request.body()
            if len(content) != claims["byte_count"]:
                raise ApiError(ErrorCode.VALIDATION_FAILED, "The body's size is not byteCount.")
            await run_in_threadpool(self.write_object, claims["key"], content, "")

        return router
