def get_entries(client, kind=None):
    """Return the first page of the inbox of `client`, optionally only the entries of `kind`."""
    entries = client.get("/notifications")["entries"]
    return [entry for entry in entries if kind in (None, entry["kind"])]
