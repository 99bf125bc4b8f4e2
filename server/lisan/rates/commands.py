"""`lisan refresh-rates`."""

import click

from lisan.rates.service import refresh_snapshot
from lisan.resources import Resources


@click.command("refresh-rates")
@click.option("--allow-fewer-currencies", is_flag=True, help="Accept a much smaller response, after a change of feed.")
@click.pass_obj
def refresh_rates(resources: Resources, allow_fewer_currencies: bool) -> None:
    """Fetch the exchange rates once and store them."""
    fetched = refresh_snapshot(resources.database, resources.rate_feed, allow_fewer_currencies=allow_fewer_currencies)
    click.echo(f"Stored {len(fetched.rates)} exchange rates of {fetched.date}.")
