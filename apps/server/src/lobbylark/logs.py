"""Logging for the console script. Requests are not logged, so no client's IP address is."""

import logging

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
# At INFO, these log every outgoing request, scheduler tick or schema check.
VERBOSE_LOGGER_NAMES = ("alembic", "apscheduler", "httpx")


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format=LOG_FORMAT)
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
