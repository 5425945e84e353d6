import subprocess
import sys
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parents[2]
ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///teamwright",
    "SIGNING_SECRET": "s" * 32,
    "PUBLIC_URL": "https://api.example.com",
    "SUPPORT_EMAIL": "support@example.com",
    "SMTP_HOST": "localhost",
    "SMTP_SENDER": "hello@example.com",
}


def import_production_app(environment):
    command = [sys.executable, "-c", "import teamwright.asgi"]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


def test_production_app_loads_with_the_required_variables():
    assert import_production_app(ENVIRONMENT).returncode == 0


@pytest.mark.parametrize("name", ["DATABASE_URL", "SIGNING_SECRET", "SMTP_HOST"])
def test_production_app_refuses_to_load_without_a_required_variable(name):
    result = import_production_app({**ENVIRONMENT, name: ""})

    assert f"{name.lower()}\n  Field required" in result.stderr
