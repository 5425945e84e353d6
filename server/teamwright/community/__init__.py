"""Threads, answers and upvotes."""
