"""Trust events and the Trust Score."""
