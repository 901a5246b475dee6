"""Builds a catalogue-style model of one piece of furniture from one photo."""
