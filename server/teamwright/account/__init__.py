"""Export and deletion of a whole account."""
