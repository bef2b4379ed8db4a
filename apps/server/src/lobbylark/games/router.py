from fastapi import APIRouter

import lobbylark.games.models  # noqa: F401

router = APIRouter(tags=["games"])
