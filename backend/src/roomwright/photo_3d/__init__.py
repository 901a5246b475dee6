"""Photo to 3D: a user's own furniture, modelled from a photo."""
