"""Media storage in a directory, which outlives a reset of the database."""

import os
from pathlib import Path
from uuid import uuid4

DEFAULT_MEDIA_DIRECTORY = Path(__file__).parent / "media"


def get_media_directory() -> Path:
    return Path(os.environ.get("MEDIA_DIRECTORY") or DEFAULT_MEDIA_DIRECTORY)


class DirectoryMediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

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
