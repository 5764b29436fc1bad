"""One blueprint per resource. A route authorizes, parses, calls a service and serializes."""

from topsheet.routes import (
    account,
    assignments,
    auth,
    beds,
    board,
    floors,
    health,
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
    rooms.blueprint,
    splits.blueprint,
    users.blueprint,
)
