"""The access table. Each module of this package lists one feature's routes in `ROWS`."""
