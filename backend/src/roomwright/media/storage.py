"""The interface of the object store that holds generated and imported files."""

from typing import Protocol


class MediaStorageError(Exception):
    """The store could not be reached or refused the request."""


class MediaStorage(Protocol):
    """Keys are relative paths that the server chooses. Every method can block."""

    def write_object(self, key: str, content: bytes, content_type: str) -> None: ...

    def read_object(self, key: str) -> bytes | None:
        """Return None if `key` does not exist."""

    def has_object(self, key: str) -> bool: ...
