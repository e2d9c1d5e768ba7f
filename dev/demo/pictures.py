"""Draws the demo's dog portraits. Coordinates are on a square canvas of CANVAS_SIZE."""

import math
import random
from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageDraw

CANVAS_SIZE = 1000
# Pillow does not antialias shapes, so they are drawn larger and then reduced.
SUPERSAMPLING = 2
EYE_AND_NOSE_COLOR = "#2B2220"


class Coat(NamedTuple):
    base: str
    ears: str
    muzzle: str


class Backdrop(NamedTuple):
    wall: str
    circles: str
    floor: str
    bandana: str


ARRIVAL = Backdrop("#DDE1E6", "#E6E9ED", "#B9C1CB", "#7C6BD6")
SALON = Backdrop("#BFE5EA", "#D9F1F4", "#6DBBC7", "#D1608A")
PARK = Backdrop("#CDE6F7", "#EAF5FC", "#8CC68A", "#D9584B")
BEACH = Backdrop("#FBDDBB", "#FDEBD5", "#EDC98B", "#1A8FA1")


class Oval(NamedTuple):
    x: float
    y: float
    radius_x: float
    radius_y: float


class Canvas:
    def __init__(self, color: str, *, tuft_length: int, pixel_size: int) -> None:
        self._scale = pixel_size * SUPERSAMPLING / CANVAS_SIZE
        self._image = Image.new("RGB", (pixel_size * SUPERSAMPLING,) * 2, color)
        self._draw = ImageDraw.Draw(self._image)
        self._tuft_length = tuft_length
        self.generator = random.Random(color)

    def draw_oval(self, oval: Oval, color: str) -> None:
        x, y, radius_x, radius_y = (value * self._scale for value in oval)
        self._draw.ellipse((x - radius_x, y - radius_y, x + radius_x, y + radius_y), color)

    def draw_polygon(self, points: list[tuple[float, float]], color: str) -> None:
        self._draw.polygon([(x * self._scale, y * self._scale) for x, y in points], color)

    def draw_fur(self, oval: Oval, color: str) -> None:
        """Draw oval with an edge of tufts."""
        self.draw_oval(oval, color)
        tuft_count = int(oval.radius_x + oval.radius_y) // 10
        for index in range(tuft_count):
            angle = math.tau * index / tuft_count
            length = self._tuft_length * self.generator.uniform(0.2, 1)
            x = oval.x + (oval.radius_x - 16 + length / 2) * math.cos(angle)
            y = oval.y + (oval.radius_y - 16 + length / 2) * math.sin(angle)
            self.draw_oval(Oval(x, y + length / 3, 28, 28 + length / 2), color)

    def encode_jpeg(self) -> BytesIO:
        output = BytesIO()
        self._image.reduce(SUPERSAMPLING).save(output, "JPEG", quality=88)
        return output


def draw_dog(
    coat: Coat, backdrop: Backdrop, *, is_groomed: bool = True, pixel_size: int = CANVAS_SIZE
) -> BytesIO:
    canvas = Canvas(backdrop.wall, tuft_length=0 if is_groomed else 70, pixel_size=pixel_size)
    _draw_backdrop(canvas, backdrop)
    canvas.draw_fur(Oval(500, 900, 235, 300), coat.ears)
    canvas.draw_fur(Oval(500, 930, 125, 210), coat.muzzle)
    if is_groomed:
        canvas.draw_polygon(
            [(325, 640), (675, 640), (690, 700), (500, 860), (310, 700)], backdrop.bandana
        )
    canvas.draw_fur(Oval(500, 455, 225, 225), coat.base)
    for ear_x in (275, 725):
        canvas.draw_fur(Oval(ear_x, 485, 72, 170), coat.ears)
    _draw_face(canvas, coat, is_groomed=is_groomed)
    return canvas.encode_jpeg()


def _draw_backdrop(canvas: Canvas, backdrop: Backdrop) -> None:
    for _ in range(16):
        radius = canvas.generator.uniform(18, 70)
        x, y = canvas.generator.uniform(0, 1000), canvas.generator.uniform(0, 750)
        canvas.draw_oval(Oval(x, y, radius, radius), backdrop.circles)
    canvas.draw_oval(Oval(500, 1050, 900, 270), backdrop.floor)


def _draw_face(canvas: Canvas, coat: Coat, *, is_groomed: bool) -> None:
    canvas.draw_fur(Oval(500, 565, 112, 85), coat.muzzle)
    for eye_x in (415, 585):
        canvas.draw_oval(Oval(eye_x, 435, 25, 28), EYE_AND_NOSE_COLOR)
        canvas.draw_oval(Oval(eye_x + 8, 425, 8, 8), "white")
    if is_groomed:
        canvas.draw_oval(Oval(500, 590, 52, 36), EYE_AND_NOSE_COLOR)
        canvas.draw_oval(Oval(500, 622, 30, 38), "#EE8A96")
        for lip_x in (458, 542):
            canvas.draw_oval(Oval(lip_x, 562, 50, 38), coat.muzzle)
    else:
        canvas.draw_oval(Oval(500, 600, 30, 6), EYE_AND_NOSE_COLOR)
        canvas.draw_fur(Oval(500, 310, 150, 55), coat.ears)
    canvas.draw_oval(Oval(500, 525, 44, 32), EYE_AND_NOSE_COLOR)
