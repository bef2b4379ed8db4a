"""The app's five genres, derived from Roblox's two-level genre labels."""

from enum import StrEnum


class Genre(StrEnum):
    ADVENTURE = "Adventure"
    RPG = "RPG"
    TYCOON = "Tycoon"
    SIMULATOR = "Simulator"
    OTHER = "Other"


GENRE_BY_ROBLOX_GENRE: dict[str | None, Genre] = {
    "Simulation": Genre.SIMULATOR,
    "RPG": Genre.RPG,
    "Adventure": Genre.ADVENTURE,
}


def map_genre(*, genre_l1: str | None, genre_l2: str | None) -> Genre:
    # Roblox files Tycoon as a subgenre of Simulation, so it is tested first.
    if genre_l2 == "Tycoon":
        return Genre.TYCOON
    return GENRE_BY_ROBLOX_GENRE.get(genre_l1, Genre.OTHER)
