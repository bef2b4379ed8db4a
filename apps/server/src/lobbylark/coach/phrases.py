"""The default generator's wording. A group needs three phrases to avoid repeats in a response."""

from lobbylark.coach.game_facts import GameFact
from lobbylark.coach.schemas import Dimension

# An opening links the player to the game. `{game}` is a clause: "this tycoon grows with...".
STRONGEST_DIMENSION_OPENINGS = {
    Dimension.GRINDING: (
        "You like steady progress, and {game}.",
        "You stick with a goal, and {game}.",
        "Made for a grinder like you: {game}.",
        "Getting stronger is your thing, and {game}.",
        "You love a long project, and {game}.",
    ),
    Dimension.TRADING: (
        "You have an eye for value, and {game}.",
        "You like making smart choices, and {game}.",
        "A match for the trader in you: {game}.",
        "You enjoy a growing collection, and {game}.",
    ),
    Dimension.SOCIAL: (
        "You play best with company, and {game}.",
        "Bring your friends: {game}.",
        "People make a game for you, and {game}.",
        "Good for your next squad night: {game}.",
    ),
    Dimension.CREATIVE: (
        "You like doing things your way, and {game}.",
        "Room for your imagination: {game}.",
        "You follow your curiosity, and {game}.",
        "Made for a creative mind like yours: {game}.",
        "New ideas keep you playing, and {game}.",
    ),
}

# For a game that suits another strong dimension, whose adjective replaces `{trait}`.
SECOND_DIMENSION_OPENINGS = (
    "Something for your {trait} side: {game}.",
    "You have a {trait} streak too, and {game}.",
    "Let your {trait} side out: {game}.",
)

# For a game that suits no strong dimension. `{trait}` is the strongest dimension.
CONTRAST_OPENINGS = (
    "Give your {trait} side a break: {game}.",
    "A change of pace for you: {game}.",
    "Step outside your usual style: {game}.",
    "Try something different today: {game}.",
)

ALL_ROUNDER_OPENINGS = (
    "You enjoy a bit of everything, and {game}.",
    "An easy fit for an all-rounder: {game}.",
    "Your style is wide open, and {game}.",
    "You like to mix things up, and {game}.",
)

FACT_SENTENCES = {
    GameFact.SURGING: (
        "It is climbing fast today.",
        "Its crowd has jumped since yesterday.",
        "Players are pouring in today.",
    ),
    GameFact.RISING: (
        "It is busier than this time yesterday.",
        "Its crowd has grown since yesterday.",
        "It is on the way up today.",
    ),
    GameFact.HUGE_CROWD: (
        "A huge crowd is playing today.",
        "Its servers are packed today.",
        "You will have loads of company.",
    ),
    GameFact.BUSY: (
        "Its servers are busy today.",
        "Plenty of people are playing today.",
        "You will find company easily.",
    ),
    GameFact.SMALL_CROWD: (
        "Its crowd is small, so it could be your find.",
        "It is on the quiet side today.",
        "Not many people are in it today.",
    ),
    GameFact.WELL_RATED: (
        "Nearly all its ratings are thumbs up.",
        "Players rate it really highly.",
        "Its ratings are excellent.",
    ),
    GameFact.LEADING: (
        "It sits near the top of your Radar.",
        "It is among the leaders on Radar.",
        "It ranks high on Radar today.",
    ),
}

# For a game with no notable fact. These claim nothing about the game.
TIP_SENTENCES = (
    "Try a short session and see how it feels.",
    "Set yourself a small goal for your next visit.",
    "Log a session if it clicks, and I will learn from it.",
)
