"""The interface of the object store that holds uploaded, generated and imported files."""

from datetime import timedelta
from typing import Protocol


class MediaStorageError(Exception):
    """The store could not be reached or refused the request."""


def get_object_key(media_key: str) -> str:
    """Return where the store holds the user's file that the API names `media_key`."""
    return f"media/{media_key}"


class MediaStorage(Protocol):
    """Keys are relative paths that the server chooses. Every method can block."""

    def write_object(self, key: str, content: bytes, content_type: str) -> None: ...

    def read_object(self, key: str) -> bytes | None:
        """Return None if `key` does not exist."""

    def has_object(self, key: str) -> bool: ...

    def delete_object(self, key: str) -> None:
        """Do nothing if `key` does not exist."""

    def create_upload_url(self, key: str, byte_count: int, lifetime: timedelta) -> str:
        """Return a URL that accepts a PUT of exactly `byte_count` bytes, until it expires."""
