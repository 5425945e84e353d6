"""Writes `openapi.json`. It needs no database."""

import json
from pathlib import Path

from dev.services import create_dev_services
from dev.settings import create_dev_settings
from teamwright.main import create_app

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

schema = create_app(create_dev_settings(), create_dev_services()).openapi()
OUTPUT_PATH.write_text(json.dumps(schema, indent=2) + "\n", encoding="utf-8")
