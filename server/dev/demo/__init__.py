"""Fictional members and their activity."""
