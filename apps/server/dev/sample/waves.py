"""Curves made of cosine waves, which have a value and an exact integral at any time."""

import math
from dataclasses import dataclass
from random import Random

HOUR_SECONDS = 3_600
DAY_SECONDS = 24 * HOUR_SECONDS


@dataclass(frozen=True, slots=True)
class Wave:
    amplitude: float
    radians_per_second: float
    peak_timestamp: float


def create_wave(amplitude: float, *, period_days: float, peak_timestamp: float) -> Wave:
    return Wave(amplitude, math.tau / (period_days * DAY_SECONDS), peak_timestamp)


def create_random_wave(random: Random, amplitude: float, *, period_days: float) -> Wave:
    return create_wave(
        amplitude * random.uniform(0.4, 1),
        period_days=period_days * random.uniform(0.7, 1.4),
        peak_timestamp=random.uniform(0, 365 * DAY_SECONDS),
    )


@dataclass(frozen=True, slots=True)
class Curve:
    """Varies around `mean`. It stays positive if the amplitudes add up to less than 1."""

    mean: float
    waves: tuple[Wave, ...]

    def get_value(self, timestamp: float) -> float:
        factor = 1.0
        for wave in self.waves:
            angle = wave.radians_per_second * (timestamp - wave.peak_timestamp)
            factor += wave.amplitude * math.cos(angle)
        return self.mean * factor

    def get_antiderivative(self, timestamp: float) -> float:
        seconds = timestamp
        for wave in self.waves:
            angle = wave.radians_per_second * (timestamp - wave.peak_timestamp)
            seconds += wave.amplitude * math.sin(angle) / wave.radians_per_second
        return self.mean * seconds
