from fastapi import APIRouter

from lobbylark.catalog import models  # noqa: F401

router = APIRouter(tags=["catalog"])
