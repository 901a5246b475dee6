"""Parts that the storage, kitchen, bathroom, lighting, textile and decor families share."""
