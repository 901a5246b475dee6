"""Joins the kinds of AI job into one API."""
