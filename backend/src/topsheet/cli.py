"""The operator's commands."""

import click
from flask.cli import AppGroup
from sqlalchemy import select

from topsheet.extensions import db
from topsheet.models import Hostel, Plan
from topsheet.services.accounts import update_hostel
from topsheet.services.transaction import begin_write

hostels_cli = AppGroup("hostels", help="Administer hostels.")


@hostels_cli.command("set-plan")
@click.argument("code")
@click.argument("plan", type=click.Choice([plan.value for plan in Plan], case_sensitive=False))
def set_plan(code: str, plan: str) -> None:
    """Switch the plan of the hostel with CODE. Open phones update at once."""
    hostel_id = db.session.scalar(select(Hostel.id).where(Hostel.code == code.upper()))
    if hostel_id is None:
        raise click.BadParameter(f"No hostel has the code {code}.", param_hint="CODE")
    with begin_write(hostel_id) as write:
        hostel = update_hostel(write, {"plan": Plan(plan)})
    click.echo(f"{hostel.name} ({hostel.code}) is on the {hostel.plan} plan.")
