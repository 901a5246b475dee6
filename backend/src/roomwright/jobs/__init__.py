"""The life cycle of AI jobs, independent of their kinds."""
