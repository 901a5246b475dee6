"""Search in plain words: interprets a query, then filters and ranks in PostgreSQL."""
