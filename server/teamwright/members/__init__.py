"""Members, their sessions, their plan limits and what others may see of them."""
