"""The one error that every call to Roblox raises or reports."""


class RobloxError(Exception):
    """`status_code` is set when Roblox answered with an HTTP error."""

    def __init__(self, endpoint_name: str, problem: str, *, status_code: int | None = None) -> None:
        super().__init__(f"endpoint={endpoint_name} {problem}")
        self.status_code = status_code
