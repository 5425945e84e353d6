"""Trust Profiles, endorsements, avatars and privacy settings."""
