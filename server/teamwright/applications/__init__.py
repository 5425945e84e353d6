"""Applications, invitations and suggested members."""
