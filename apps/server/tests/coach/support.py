import asyncio

from lobbylark.coach.schemas import DnaScores


def build_scores(**overrides: int) -> DnaScores:
    return DnaScores(**{"grinding": 0, "trading": 0, "social": 0, "creative": 0} | overrides)


def generate_reasons(generator, *, games, scores=None, seed="seed"):
    scores = scores or build_scores(grinding=100)
    return asyncio.run(generator.generate_reasons(games=games, scores=scores, seed=seed))
