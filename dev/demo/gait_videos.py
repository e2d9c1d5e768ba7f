"""Draws a dog that walks on a treadmill, as a short MP4."""

import math
from io import BytesIO

import av
from PIL import Image, ImageDraw

from dev.demo.pictures import EYE_AND_NOSE_COLOR, SALON, SUPERSAMPLING, Coat

CANVAS_SIZE = (1280, 800)
FRAME_RATE = 16
STRIDE_COUNT = 4
COAT = Coat("#E2AE72", "#C58A4B", "#F8E6CB")


def encode_gait_video(*, lameness: float) -> BytesIO:
    """lameness runs from 0 to 1. It shortens and lifts the near hind leg's stride."""
    stride = [_draw_frame(math.tau * index / FRAME_RATE, lameness) for index in range(FRAME_RATE)]
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream("h264", rate=FRAME_RATE, options={"preset": "ultrafast"})
        stream.width, stream.height = stride[0].size
        for image in stride * STRIDE_COUNT:
            container.mux(stream.encode(av.VideoFrame.from_bytes(image.tobytes(), *image.size)))
        container.mux(stream.encode())
    return output


def _draw_leg(
    draw: ImageDraw.ImageDraw, hip_x: int, phase: float, color: str, lameness: float = 0
) -> None:
    paw_x = hip_x + 70 * (1 - lameness) * math.sin(phase)
    paw_y = 640 - 30 * max(0, math.cos(phase)) - 60 * lameness
    knee = ((hip_x + paw_x) / 2 + 20 + 40 * lameness, (420 + paw_y) / 2)
    draw.line([(hip_x, 400), knee, (paw_x, paw_y)], color, width=54, joint="curve")
    draw.ellipse((paw_x - 30, paw_y - 22, paw_x + 46, paw_y + 24), color)


def _draw_frame(phase: float, lameness: float) -> Image.Image:
    image = Image.new("RGBA", CANVAS_SIZE, SALON.wall)
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 700, *CANVAS_SIZE), SALON.floor)
    draw.rounded_rectangle((230, 660, 1050, 720), 30, "#223D69")
    _draw_leg(draw, 450, phase + math.pi, COAT.ears)
    _draw_leg(draw, 740, phase, COAT.ears)
    draw.line([(420, 350), (330, 300), (300 + 20 * math.sin(phase), 220)], COAT.base, 34, "curve")
    draw.rounded_rectangle((380, 300, 830, 490), 95, COAT.base)
    _draw_leg(draw, 450, phase, COAT.base, lameness)
    _draw_leg(draw, 740, phase + math.pi, COAT.base)
    draw.line([(750, 390), (850, 260)], COAT.base, 130)
    draw.ellipse((770, 150, 960, 330), COAT.base)
    draw.rounded_rectangle((890, 235, 1030, 320), 42, COAT.muzzle)
    draw.ellipse((780, 180, 855, 330), COAT.ears)
    draw.ellipse((1000, 232, 1040, 268), EYE_AND_NOSE_COLOR)
    draw.ellipse((890, 200, 912, 224), EYE_AND_NOSE_COLOR)
    return image.reduce(SUPERSAMPLING)
