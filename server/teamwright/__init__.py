"""The Teamwright API."""
