"""A JSON response body that is serialised and compressed once, and sent many times."""

import gzip
import hashlib
import re
from dataclasses import dataclass
from http import HTTPStatus

from fastapi import Request, Response
from pydantic import BaseModel

GZIP_LEVEL = 6
# Matches the "gzip" coding in Accept-Encoding, unless its weight is q=0.
ACCEPTS_GZIP_PATTERN = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


@dataclass(frozen=True, kw_only=True)
class EncodedBody:
    identity_bytes: bytes
    gzip_bytes: bytes
    opaque_tag: str

    def create_response(self, request: Request) -> Response:
        # The tag is weak because both encodings share it.
        headers = {
            "etag": f"W/{self.opaque_tag}",
            "cache-control": "no-cache",
            "vary": "Accept-Encoding",
        }
        if self.opaque_tag in request.headers.get("if-none-match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        if ACCEPTS_GZIP_PATTERN.search(request.headers.get("accept-encoding", "")):
            headers["content-encoding"] = "gzip"
            return Response(self.gzip_bytes, headers=headers, media_type="application/json")
        return Response(self.identity_bytes, headers=headers, media_type="application/json")


def encode_body(body: BaseModel) -> EncodedBody:
    """The tag is a hash of the content, so it is the same in every server process."""
    identity_bytes = body.model_dump_json().encode()
    return EncodedBody(
        identity_bytes=identity_bytes,
        gzip_bytes=gzip.compress(identity_bytes, GZIP_LEVEL, mtime=0),
        opaque_tag=f'"{hashlib.blake2b(identity_bytes, digest_size=12).hexdigest()}"',
    )
