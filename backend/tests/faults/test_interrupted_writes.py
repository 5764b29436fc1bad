"""A process dies while phones replay their queues. No write is lost or applied twice."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import psycopg

from dev.harness.process import wait_until

PHONE_COUNT = 4
WRITE_COUNT = 60
WRITE_COUNT_BEFORE_FAULT = 10
# 502 stands for a broken connection.
RETRIED_STATUSES = (502, 503)


def replay_writes(client, bed_id, cause_fault):
    """Send `WRITE_COUNT` writes, retrying each as the app does, and return their keys."""
    keys = [uuid4() for _ in range(WRITE_COUNT)]
    acknowledged_keys = []

    def try_write(key):
        body = {"state": "lateCheckout", "idempotencyKey": key}
        token = client.session["accessToken"]
        status = client.request("PATCH", f"/beds/{bed_id}", body, token=token).status_code
        assert status in (200, *RETRIED_STATUSES)
        return status == 200

    def send_write(key):
        wait_until(lambda: try_write(key))
        acknowledged_keys.append(key)

    with ThreadPoolExecutor(PHONE_COUNT) as executor:
        results = executor.map(send_write, keys)
        wait_until(lambda: len(acknowledged_keys) >= WRITE_COUNT_BEFORE_FAULT)
        cause_fault()
        list(results)
    return sorted(keys)


def load_logged_keys(deployment, bed_id):
    url = deployment.config.database_url.set(drivername="postgresql")
    with psycopg.connect(str(url)) as connection:
        query = "SELECT idempotency_key FROM bed_events WHERE bed_id = %s"
        return sorted(key for (key,) in connection.execute(query, [bed_id]))


def test_each_write_is_stored_once_when_the_api_workers_are_killed(deployment, manager, room):
    def kill_workers():
        for worker in deployment.api.list_workers():
            worker.kill()

    sent_keys = replay_writes(manager, room.bed_ids[0], kill_workers)

    assert load_logged_keys(deployment, room.bed_ids[0]) == sent_keys


def test_each_write_is_stored_once_when_postgres_restarts(
    deployment, postgres_server, manager, room
):
    def restart_postgres():
        postgres_server.stop()
        postgres_server.start()

    sent_keys = replay_writes(manager, room.bed_ids[0], restart_postgres)

    assert load_logged_keys(deployment, room.bed_ids[0]) == sent_keys
