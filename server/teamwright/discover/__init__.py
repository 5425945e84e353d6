"""Ranking, search, recommendations and saved collaborations."""
