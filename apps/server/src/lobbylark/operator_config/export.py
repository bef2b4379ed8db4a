"""Prints the default config as `GET /config` returns it. The app bundles this output."""

from lobbylark.operator_config.service import load_operator_config
from lobbylark.settings import Settings

if __name__ == "__main__":
    default_directory = Settings.model_fields["config_directory"].default
    print(load_operator_config(default_directory).model_dump_json(indent=2))
