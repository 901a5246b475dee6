"""GLB files, symbols and thumbnails, built on demand and cached in media storage."""
