"""The Activity list and its mail."""
