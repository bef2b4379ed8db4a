"""Draws sample thumbnails: a glyph from the game-icons set on a gradient."""

import colorsys
import json
from functools import cache, lru_cache
from random import Random

import resvg_py

from lobbylark.settings import SERVER_DIRECTORY

GLYPHS_PATH = SERVER_DIRECTORY.parents[1] / "node_modules/@iconify-json/game-icons/icons.json"
IMAGE_SIZE = 256


@cache
def load_glyphs() -> dict[str, str]:
    """Map each glyph's name to SVG markup on a 512 by 512 grid."""
    icons = json.loads(GLYPHS_PATH.read_bytes())["icons"]
    return {name: icon["body"] for name, icon in icons.items()}


@lru_cache(maxsize=2048)
def render_thumbnail(*, seed: str, glyph_name: str | None) -> bytes:
    random = Random(seed)
    hue = random.random()
    shadow_color = _format_color(hue + random.choice((-0.11, 0.11)), lightness=0.26)
    glyph = load_glyphs()[glyph_name] if glyph_name else ""
    svg = f"""
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512">
      <linearGradient id="ground" x2="1" y2="1">
        <stop stop-color="{_format_color(hue, lightness=0.56)}"/>
        <stop offset="1" stop-color="{shadow_color}"/>
      </linearGradient>
      <rect width="512" height="512" fill="url(#ground)"/>
      <g fill="#fff" fill-opacity="0.11">{_draw_backdrop(random)}</g>
      <g color="#000" opacity="0.25" transform="translate(82 96) scale(0.68)">{glyph}</g>
      <g color="#fff" transform="translate(82 80) scale(0.68)">{glyph}</g>
    </svg>"""
    return bytes(resvg_py.svg_to_bytes(svg_string=svg, width=IMAGE_SIZE, skip_system_fonts=True))


def _format_color(hue: float, *, lightness: float) -> str:
    channels = colorsys.hls_to_rgb(hue % 1, lightness, 0.78)
    return "#" + "".join(f"{round(channel * 255):02x}" for channel in channels)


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
