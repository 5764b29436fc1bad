"""The development entry: local defaults, stand-ins, demo data and test logins."""
