"""Turns the text cells of a row into listing values."""
