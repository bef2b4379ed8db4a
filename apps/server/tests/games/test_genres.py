import pytest

from lobbylark.games.genres import Genre, map_genre


@pytest.mark.parametrize(
    ("genre_l1", "genre_l2", "expected_genre"),
    [
        ("Simulation", "Tycoon", Genre.TYCOON),
        ("Strategy", "Tycoon", Genre.TYCOON),
        ("Simulation", "Idle", Genre.SIMULATOR),
        ("RPG", None, Genre.RPG),
        ("Adventure", "Story", Genre.ADVENTURE),
        ("Shooter", "Battle Royale", Genre.OTHER),
        (None, None, Genre.OTHER),
    ],
)
def test_maps_roblox_labels_to_a_genre(genre_l1, genre_l2, expected_genre):
    assert map_genre(genre_l1=genre_l1, genre_l2=genre_l2) is expected_genre
