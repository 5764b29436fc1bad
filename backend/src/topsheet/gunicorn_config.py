"""Settings for `gunicorn -c python:topsheet.gunicorn_config`. Command-line flags override them."""

import gc

bind = "127.0.0.1:5055"
workers = 2
worker_class = "gevent"
# Each open socket counts as a connection.
worker_connections = 2000
# Sockets never finish by themselves, so a longer wait only delays a restart.
graceful_timeout = 5
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Excludes the objects of start-up from garbage collection, which shortens its pauses.
    gc.freeze()
    # At the default of 700 new objects, collections take a fifth of a large response's time.
    gc.set_threshold(20_000)
