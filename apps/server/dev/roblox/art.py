"""Draws sample thumbnails: a glyph from the game-icons set on a gradient."""

import json
from functools import cache, lru_cache
from random import Random

import resvg_py

from lobbylark.settings import SERVER_DIRECTORY

GLYPHS_PATH = SERVER_DIRECTORY.parents[1] / "node_modules/@iconify-json/game-icons/icons.json"
IMAGE_SIZE = 256
# Consecutive IDs take consecutive gradients, so neighbours in a list differ.
GRADIENTS = (
    ("#f59e0b", "#c2410c"),
    ("#22c55e", "#0f766e"),
    ("#a855f7", "#4c1d95"),
    ("#38bdf8", "#1d4ed8"),
    ("#14b8a6", "#155e75"),
    ("#f43f5e", "#881337"),
    ("#fb923c", "#be185d"),
    ("#6366f1", "#312e81"),
    ("#22d3ee", "#6d28d9"),
    ("#ec4899", "#6b21a8"),
    ("#84cc16", "#166534"),
    ("#3b82f6", "#7e22ce"),
    ("#f97316", "#991b1b"),
)


@cache
def load_glyphs() -> dict[str, str]:
    """Map each glyph's name to SVG markup on a 512 by 512 grid."""
    icons = json.loads(GLYPHS_PATH.read_bytes())["icons"]
    return {name: icon["body"] for name, icon in icons.items()}


@lru_cache(maxsize=2048)
def render_thumbnail(*, target_id: int, glyph_name: str | None) -> bytes:
    light_color, dark_color = GRADIENTS[(target_id % 1_000_000 - 1) % len(GRADIENTS)]
    glyph = load_glyphs()[glyph_name] if glyph_name else ""
    svg = f"""
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512">
      <linearGradient id="ground" x2="1" y2="1">
        <stop stop-color="{light_color}"/>
        <stop offset="1" stop-color="{dark_color}"/>
      </linearGradient>
      <rect width="512" height="512" fill="url(#ground)"/>
      <g fill="#fff" fill-opacity="0.11">{_draw_backdrop(Random(target_id))}</g>
      <g color="#000" opacity="0.25" transform="translate(82 96) scale(0.68)">{glyph}</g>
      <g color="#fff" transform="translate(82 80) scale(0.68)">{glyph}</g>
    </svg>"""
    return bytes(resvg_py.svg_to_bytes(svg_string=svg, width=IMAGE_SIZE, skip_system_fonts=True))


def _draw_backdrop(random: Random) -> str:
    rays = (
        f'<path d="M256 256L200-160H312Z" transform="rotate({angle} 256 256)"/>'
        for angle in range(random.randrange(30), 360, 30)
    )
    rings = (f'<circle cx="256" cy="256" r="{radius}"/>' for radius in (170, 250))
    bubbles = (
        f'<circle cx="{random.randrange(512)}" cy="{random.randrange(512)}" r="{radius}"/>'
        for radius in range(20, 130, 18)
    )
    return "".join(random.choice((rays, rings, bubbles)))
