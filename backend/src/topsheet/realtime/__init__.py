"""Socket authentication and event publishing."""
