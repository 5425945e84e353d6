"""Skills, interests and topics."""
