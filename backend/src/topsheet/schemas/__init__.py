"""Request and response schemas, from which `openapi.json` is generated."""
