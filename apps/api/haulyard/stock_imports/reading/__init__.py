"""Turns an uploaded file into a table of text cells and decides what each column holds."""
