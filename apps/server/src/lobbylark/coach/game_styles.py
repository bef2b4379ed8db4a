"""What each kind of game is about, in a player's words, and the dimensions that it suits."""

from dataclasses import dataclass

from lobbylark.coach.schemas import Dimension
from lobbylark.games.genres import Genre
from lobbylark.games.models import Game

GRINDING, TRADING = Dimension.GRINDING, Dimension.TRADING
SOCIAL, CREATIVE = Dimension.SOCIAL, Dimension.CREATIVE


@dataclass(frozen=True)
class GameStyle:
    noun: str
    # Completes "this <noun> ...". It states only what holds for the whole genre.
    predicate: str
    dimensions: tuple[Dimension, ...] = ()


STYLE_BY_GENRE = {
    Genre.TYCOON: GameStyle("tycoon", "grows with every upgrade", (GRINDING, TRADING)),
    Genre.SIMULATOR: GameStyle("simulator", "gives you a skill to get good at", (GRINDING,)),
    Genre.RPG: GameStyle("RPG", "lets you build up a character", (GRINDING,)),
    Genre.ADVENTURE: GameStyle("adventure", "has a world to discover", (CREATIVE,)),
    Genre.OTHER: GameStyle("game", "is worth a look"),
}

# Keys are Roblox's genre and subgenre labels.
STYLE_BY_ROBLOX_GENRE: dict[str | None, GameStyle] = {
    "Idle": GameStyle("idle game", "keeps your progress ticking", (GRINDING,)),
    "Incremental Simulator": GameStyle("simulator", "always has a next upgrade", (GRINDING,)),
    "Physics Sim": GameStyle("physics sim", "lets you experiment", (GRINDING, CREATIVE)),
    "Sandbox": GameStyle("sandbox", "lets you build your own way", (GRINDING, CREATIVE)),
    "Vehicle Sim": GameStyle("vehicle sim", "puts you at the controls", (GRINDING,)),
    "Action RPG": GameStyle("action RPG", "makes you stronger fight by fight", (GRINDING,)),
    "Open World & Survival RPG": GameStyle("RPG", "has an open world to master", (GRINDING,)),
    "Turn-based RPG": GameStyle("turn-based RPG", "rewards a good plan", (GRINDING,)),
    "Tower Defense": GameStyle("tower defense game", "gets tougher every wave", (GRINDING,)),
    "Exploration": GameStyle("adventure", "lets you wander where you like", (CREATIVE,)),
    "Scavenger Hunt": GameStyle("scavenger hunt", "is full of things to find", (CREATIVE,)),
    "Story": GameStyle("adventure", "drops you into a story", (CREATIVE,)),
    "Coloring & Drawing": GameStyle("art game", "hands you the brush", (CREATIVE, SOCIAL)),
    "Dress Up": GameStyle("dress-up game", "is all about your style", (CREATIVE, SOCIAL)),
    "Life": GameStyle("roleplay game", "lets you make up your own story", (CREATIVE, SOCIAL)),
    "Morph Roleplay": GameStyle("roleplay game", "lets you be someone new", (CREATIVE, SOCIAL)),
    "Animal Sim": GameStyle("roleplay game", "lets you live as an animal", (CREATIVE, SOCIAL)),
    "Roleplay & Avatar Sim": GameStyle("roleplay game", "lets you play a part", (CREATIVE, SOCIAL)),
    "Pet Care": GameStyle("pet game", "gives you pets to raise", (TRADING, SOCIAL, CREATIVE)),
    "Shopping": GameStyle("avatar game", "lets you try on new looks", (TRADING, CREATIVE)),
    "Social": GameStyle("hangout", "is made for meeting up", (SOCIAL,)),
    "Party & Casual": GameStyle("party game", "is easy to jump into together", (SOCIAL,)),
    "Minigame": GameStyle("party game", "is made of quick rounds", (SOCIAL,)),
    "Childhood Game": GameStyle("party game", "brings back a playground classic", (SOCIAL,)),
    "Quiz": GameStyle("quiz", "tests what everyone knows", (SOCIAL,)),
    "Sports": GameStyle("sports game", "is better with a rival or a teammate", (SOCIAL,)),
    "Board & Card Games": GameStyle("tabletop game", "saves you a seat", (SOCIAL,)),
    "Racing": GameStyle("racer", "is better with a rival", (SOCIAL,)),
    "Action": GameStyle("action game", "tests your reflexes"),
    "Battlegrounds & Fighting": GameStyle("fighting game", "rewards sharp timing"),
    "Open World Action": GameStyle("action game", "lets you roam an open world"),
    "Music & Rhythm": GameStyle("rhythm game", "keeps you on the beat"),
    "Music & Audio": GameStyle("music game", "is all about sound"),
    "Shooter": GameStyle("shooter", "tests your aim"),
    "Deathmatch Shooter": GameStyle("shooter", "tests your aim against other players"),
    "PvE Shooter": GameStyle("shooter", "sends enemies your way"),
    "Battle Royale": GameStyle("battle royale", "dares you to outlast everyone"),
    "Survival": GameStyle("survival game", "keeps you on your toes"),
    "Escape": GameStyle("survival game", "dares you to find a way out"),
    "1 vs All": GameStyle("survival game", "pits a lone player against the rest"),
    "Obby & Platformer": GameStyle("platformer", "tests your jumps"),
    "Classic Obby": GameStyle("obby", "tests your jumps"),
    "Tower Obby": GameStyle("obby", "dares you to reach the top"),
    "Runner": GameStyle("runner", "never lets you stand still"),
    "Puzzle": GameStyle("puzzle game", "gives your brain a workout"),
    "Escape Room": GameStyle("escape room", "has clues to crack"),
    "Word": GameStyle("word game", "tests your vocabulary"),
    "Strategy": GameStyle("strategy game", "rewards thinking ahead"),
}


# Other wordings of the predicates that the most common picks have.
PREDICATE_ALTERNATIVES = {
    STYLE_BY_GENRE[Genre.TYCOON]: (
        "starts small and builds into an empire",
        "always has something to expand",
    ),
    STYLE_BY_ROBLOX_GENRE["Incremental Simulator"]: (
        "turns small steps into big progress",
        "keeps the next goal in sight",
    ),
    STYLE_BY_ROBLOX_GENRE["Action RPG"]: (
        "has tougher battles to train for",
        "lets you power up as you play",
    ),
    STYLE_BY_ROBLOX_GENRE["Life"]: ("lets you decide who to be", "has no script to follow"),
}


def get_game_style(game: Game) -> GameStyle:
    """Return the style of the most specific label that has one."""
    return (
        STYLE_BY_ROBLOX_GENRE.get(game.roblox_subgenre)
        or STYLE_BY_ROBLOX_GENRE.get(game.roblox_genre)
        or STYLE_BY_GENRE[game.genre]
    )
