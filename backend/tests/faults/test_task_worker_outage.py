from uuid import uuid4

from dev.harness.process import wait_until


def test_inbox_holds_a_note_written_without_the_worker(
    deployment, manager, housekeeper, assigned_room
):
    with deployment.task_worker.keep_stopped():
        housekeeper.post("/notes", {"roomId": assigned_room.id, "text": "Tap drips"})

        assert manager.get("/notifications")["unreadCount"] == 1


def test_push_is_sent_when_the_worker_returns(
    deployment, manager, manager_socket, housekeeper, assigned_room
):
    manager.put(f"/me/push-tokens/{uuid4()}")

    with deployment.task_worker.keep_stopped():
        housekeeper.post("/notes", {"roomId": assigned_room.id, "text": "Tap drips"})

    wait_until(lambda: "notification.pushed" in manager_socket.event_names)
    assert manager_socket.event_names.count("notification.pushed") == 1
