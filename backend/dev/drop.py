"""Drops the database and the Redis namespace that the environment names."""

from dev.config import load_dev_config
from dev.storage import drop_storage

if __name__ == "__main__":
    drop_storage(load_dev_config())
