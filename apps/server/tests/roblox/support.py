DETAILS_ROW = {
    "id": 1,
    "rootPlaceId": 70,
    "name": "Pet Town",
    "creator": {"name": "Maple Byte"},
    "playing": 900,
    "visits": 5_000,
    "favoritedCount": 40,
    "genre_l1": "RPG",
    "genre_l2": "",
    "created": "2020-04-21T02:15:04.78Z",
    "updated": "2026-10-16T17:32:56.0805898Z",
}


def add_games(roblox, count):
    return [roblox.add_game().universe_id for _ in range(count)]
