import pytest
from click.testing import CliRunner

from lisan.cli import cli


@pytest.mark.parametrize(
    ("variables", "expected_line"),
    [
        ({"RATES_FEED_URL": ""}, "RATES_FEED_URL: Field required"),
        ({"SMTP_HOST": "127.0.0.1", "SMTP_RECIPIENT": ""}, "SMTP_RECIPIENT: Field required"),
    ],
)
def test_command_names_a_missing_setting(variables, expected_line):
    result = CliRunner().invoke(cli, ["migrate"], env=variables)

    assert expected_line in result.stderr.splitlines()


def test_command_reports_an_unreachable_database(run_command, unused_port):
    result = run_command("migrate", database_url=f"postgresql://127.0.0.1:{unused_port}/lisan")

    assert result.stderr.startswith("Error: PostgreSQL is not usable; check DATABASE_URL")


def test_command_reports_an_unreachable_broker(run_command, unused_port):
    result = run_command("build-packs", "en", "--queue", redis_url=f"redis://127.0.0.1:{unused_port}")

    assert result.stderr.startswith("Error: Redis is not usable; check REDIS_URL.")
