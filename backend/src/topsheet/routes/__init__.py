"""One blueprint per resource. A route authorizes, parses, calls a service and serializes."""

from topsheet.routes import (
    account,
    assignments,
    auth,
    beds,
    board,
    floors,
    health,
    media,
    notifications,
    reports,
    room_requests,
    rooms,
    splits,
    users,
)

BLUEPRINTS = (
    account.blueprint,
    assignments.blueprint,
    auth.blueprint,
    beds.blueprint,
    board.blueprint,
    floors.blueprint,
    health.blueprint,
    media.blueprint,
    notifications.blueprint,
    reports.blueprint,
    room_requests.blueprint,
    rooms.blueprint,
    splits.blueprint,
    users.blueprint,
)
