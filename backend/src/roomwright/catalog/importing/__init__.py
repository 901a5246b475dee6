"""Imports models made elsewhere as catalogue products."""
