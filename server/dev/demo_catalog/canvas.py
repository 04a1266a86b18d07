from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageFont

# Shapes are drawn at twice the output size and scaled down, because ImageDraw has no antialiasing.
PIXELS_PER_UNIT = 18
DRAWING_SIZE = (100 * PIXELS_PER_UNIT, 100 * PIXELS_PER_UNIT)
FLOOR_TOP = 72
SHADOW_OPACITY = 0.3


def _to_pixels(*units: float) -> list[int]:
    return [round(unit * PIXELS_PER_UNIT) for unit in units]


class Canvas:
    """A still life of 100 x 100 units: flat shapes with a soft shadow, in front of a wall and a floor."""

    def __init__(self, *, wall_color: str, floor_color: str) -> None:
        self._wall_color = wall_color
        self._floor_color = floor_color
        self._shapes = Image.new("RGBA", DRAWING_SIZE)
        self._draw = ImageDraw.Draw(self._shapes)

    def draw_box(
        self, x: float, y: float, width: float, height: float, color: str, radius: float = 1
    ) -> None:
        bounds = _to_pixels(x, y, x + width, y + height)
        self._draw.rounded_rectangle(bounds, radius=radius * PIXELS_PER_UNIT, fill=color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self._draw.ellipse(_to_pixels(x - radius, y - radius, x + radius, y + radius), fill=color)

    def draw_polygon(self, points: list[tuple[float, float]], color: str) -> None:
        self._draw.polygon([pixel for point in points for pixel in _to_pixels(*point)], fill=color)

    def draw_text(self, x: float, y: float, text: str, size: float, color: str) -> None:
        """Draw ASCII `text` centered on (`x`, `y`)."""
        font = ImageFont.load_default(size * PIXELS_PER_UNIT)
        position = (x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT)
        self._draw.text(position, text, fill=color, font=font, anchor="mm", stroke_width=size / 3)

    def encode_jpeg(self) -> bytes:
        shapes = self._shapes.reduce(2)
        picture = Image.new("RGB", shapes.size, self._wall_color)
        picture.paste(self._floor_color, (0, picture.height * FLOOR_TOP // 100, *picture.size))
        shadow = shapes.getchannel("A").filter(ImageFilter.GaussianBlur(14))
        picture.paste("black", (14, 10), shadow.point(lambda alpha: alpha * SHADOW_OPACITY))
        picture.paste(shapes, mask=shapes)
        output = BytesIO()
        picture.save(output, "JPEG", quality=90)
        return output.getvalue()
