"""Procedural textures that tile, at true scale in metres."""
