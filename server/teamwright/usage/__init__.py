"""Anonymous daily usage counts."""
