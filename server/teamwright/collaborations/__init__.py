"""The collaboration tables, their access rules and their Discover listings."""
