"""Python settings that keep requests fast while a refresh cycle runs in another thread."""

import gc
import sys

# A request waits this long for the GIL after each socket or database call. The default is 5 ms.
SWITCH_INTERVAL_SECONDS = 0.0002


def tune_interpreter() -> None:
    """Call this once, after the application is imported and built."""
    sys.setswitchinterval(SWITCH_INTERVAL_SECONDS)
    # A full collection stops every thread, and would spend most of that time on imported modules.
    gc.freeze()
