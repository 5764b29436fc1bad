"""The operator's commands."""

from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from topsheet.extensions import db
from topsheet.models import Hostel, Plan, User
from topsheet.services.deletion_requests import (
    request_hostel_deletion,
    request_housekeeper_deletion,
)
from topsheet.services.loaders import select_records
from topsheet.services.settings import update_hostel
from topsheet.services.transaction import begin_write

hostels_cli = AppGroup("hostels", help="Administer hostels.")


@hostels_cli.command("set-plan")
@click.argument("code")
@click.argument("plan", type=click.Choice([plan.value for plan in Plan], case_sensitive=False))
def set_plan(code: str, plan: str) -> None:
    """Switch the plan of the hostel with CODE. Open phones update at once."""
    with begin_write(_find_hostel_id(code)) as write:
        hostel = update_hostel(write, {"plan": Plan(plan)})
    click.echo(f"{hostel.name} ({hostel.code}) is on the {hostel.plan} plan.")


@hostels_cli.command("request-deletion")
@click.argument("code")
@click.option("--username", help="Erase only this housekeeper, at the next hourly run.")
@click.confirmation_option(prompt="Erased data cannot be recovered. Continue?")
def request_deletion(code: str, username: str | None) -> None:
    """Request the erasure of the hostel with CODE, for someone who cannot sign in."""
    with begin_write(_find_hostel_id(code)) as write:
        hostel = write.hostel
        if username is None:
            request_hostel_deletion(write, hostel.code)
            click.echo(f"{hostel.name} is erased on {hostel.erases_at:%Y-%m-%d}.")
            return
        user = db.session.scalar(select_records(User, hostel).filter_by(username=username.lower()))
        if user is None:
            raise click.BadParameter(f"{hostel.name} has no {username}.", param_hint="--username")
        request_housekeeper_deletion(write, user, hostel.code)
        click.echo(f"{user.display_name} is erased within an hour.")


def _find_hostel_id(code: str) -> UUID:
    hostel_id = db.session.scalar(select(Hostel.id).where(Hostel.code == code.upper()))
    if hostel_id is None:
        raise click.BadParameter(f"No hostel has the code {code}.", param_hint="CODE")
    return hostel_id
