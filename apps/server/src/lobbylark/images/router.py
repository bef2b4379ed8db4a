from fastapi import APIRouter

import lobbylark.images.models  # noqa: F401

router = APIRouter(tags=["images"])
