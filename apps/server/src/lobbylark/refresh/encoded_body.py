"""A JSON response body that is serialised and compressed once, and sent many times."""

import gzip
import hashlib
import re
from http import HTTPStatus

from fastapi import Request, Response
from pydantic import BaseModel

GZIP_LEVEL = 6
# Matches the "gzip" coding in Accept-Encoding, unless its weight is q=0.
ACCEPTS_GZIP_PATTERN = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


class EncodedBody:
    def __init__(self, body: BaseModel) -> None:
        self._identity_bytes = body.model_dump_json().encode()
        # A hash of the content, so it is the same in every server process.
        self._opaque_tag = f'"{hashlib.blake2b(self._identity_bytes, digest_size=12).hexdigest()}"'
        # The tag is weak because both encodings share it.
        self._headers = {
            "etag": f"W/{self._opaque_tag}",
            "cache-control": "no-cache",
            "vary": "Accept-Encoding",
        }
        # Requests can share this one: the gzip middleware edits only uncompressed responses.
        self._gzip_response = Response(
            gzip.compress(self._identity_bytes, GZIP_LEVEL, mtime=0),
            headers={**self._headers, "content-encoding": "gzip"},
            media_type="application/json",
        )

    def create_response(self, request: Request) -> Response:
        if self._opaque_tag in request.headers.get("if-none-match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=self._headers)
        if ACCEPTS_GZIP_PATTERN.search(request.headers.get("accept-encoding", "")):
            return self._gzip_response
        return Response(self._identity_bytes, headers=self._headers, media_type="application/json")
