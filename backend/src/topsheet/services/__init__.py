"""Business rules, as typed functions that know nothing of HTTP requests."""
