"""Creating, editing, viewing and changing the status of a collaboration."""
