"""Fixed-window rate limits shared by all workers."""
