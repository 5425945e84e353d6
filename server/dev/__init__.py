"""Development entry point, stand-ins and demo data. Production imports none of it."""
