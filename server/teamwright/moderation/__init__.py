"""Reports, the moderation queue and blocking."""
