"""Writes the files from which the app's API client and default config are generated."""

import json
from pathlib import Path

from lobbylark.app import create_api
from lobbylark.operator_config.service import load_operator_config
from lobbylark.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
DEFAULT_CONFIG_PATH = SERVER_DIRECTORY.parent / "mobile/src/api/generated/default-config.json"


def write_json(path: Path, value: object) -> None:
    path.write_text(json.dumps(value, indent=2, ensure_ascii=False) + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_json(OPENAPI_PATH, create_api().openapi())
    default_config = load_operator_config(SERVER_DIRECTORY / "config")
    write_json(DEFAULT_CONFIG_PATH, default_config.model_dump(mode="json"))
