"""Socket.IO rooms and the events that follow a commit."""
