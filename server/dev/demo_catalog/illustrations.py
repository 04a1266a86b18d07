"""Pictures of the demo items that have no photograph."""

from collections.abc import Callable

from dev.demo_catalog.canvas import Canvas

NAVY, TEAL, GREEN, BLUE = "#22385C", "#1F8A8A", "#4C9F70", "#4A86C5"
RED, ORANGE, YELLOW, PLUM = "#D9483B", "#EE8434", "#F6C445", "#7D4E8A"
CREAM, WOOD, BROWN, CHARCOAL, STEEL = "#FBF3E0", "#DDB07A", "#A56B3F", "#26282C", "#AEB6BF"


def draw_book() -> Canvas:
    canvas = Canvas(wall_color="#F2DDBF", floor_color="#C99A6B")
    canvas.draw_box(28, 17, 47, 65, CREAM)
    canvas.draw_box(25, 15, 47, 68, NAVY, radius=1.5)
    canvas.draw_box(25, 15, 4, 68, "#182944", radius=1.5)
    canvas.draw_text(50.5, 25, "ISTANBUL", 6.5, CREAM)
    canvas.draw_text(50.5, 32, "S T O R I E S", 3.6, YELLOW)
    canvas.draw_circle(57, 52, 9, ORANGE)
    canvas.draw_box(40, 50, 7, 20, CREAM, radius=0)
    canvas.draw_box(38.8, 52, 9.4, 1.6, WOOD, radius=0.4)
    canvas.draw_polygon([(39.2, 50), (43.5, 39), (47.8, 50)], RED)
    for x, height in [(33, 7), (47, 9), (54, 6), (61, 8)]:
        canvas.draw_box(x, 70 - height, 7, height, WOOD, radius=0)
    canvas.draw_box(33, 69, 35, 9, TEAL, radius=0)
    for x, y in [(36, 72), (47, 75), (57, 72)]:
        canvas.draw_box(x, y, 8, 0.7, CREAM)
    return canvas


def draw_novels() -> Canvas:
    canvas = Canvas(wall_color="#D5E5DD", floor_color="#F5EFE3")
    spines = [
        (16, 68, NAVY, "MOBY-DICK"),
        (21, 60, RED, "JANE EYRE"),
        (18, 61, TEAL, "MARTIN EDEN"),
        (25, 54, ORANGE, "DRACULA"),
        (22, 50, PLUM, "EMMA"),
    ]
    return draw_book_stack(canvas, spines)


def draw_cookbooks() -> Canvas:
    canvas = Canvas(wall_color="#F8E7B9", floor_color="#B9855A")
    spines = [
        (14, 72, GREEN, "MEZE"),
        (20, 63, PLUM, "BREAD"),
        (17, 60, RED, "SOUPS"),
        (24, 55, TEAL, "BAKLAVA"),
    ]
    return draw_book_stack(canvas, spines)


def draw_book_stack(canvas: Canvas, spines: list[tuple[int, int, str, str]]) -> Canvas:
    for index, (x, width, color, title) in enumerate(spines):
        y = 70 - index * 11.2
        canvas.draw_box(x, y, width, 11, color, radius=2)
        canvas.draw_box(x + 5, y, 1.2, 11, YELLOW, radius=0)
        canvas.draw_box(x + width - 6.2, y, 1.2, 11, YELLOW, radius=0)
        canvas.draw_text(x + width / 2, y + 5.5, title, 4.4, CREAM)
    return canvas


def draw_picture_books() -> Canvas:
    canvas = Canvas(wall_color="#FBE3D6", floor_color="#E8BFA0")
    spines = [(48, RED), (55, YELLOW), (44, TEAL), (52, NAVY), (57, ORANGE), (46, GREEN), (51, BLUE)]
    for index, (height, color) in enumerate(spines):
        x = 15 + index * 10
        canvas.draw_box(x, 80 - height, 9.6, height, color, radius=1.5)
        canvas.draw_box(x + 2.8, 86 - height, 4, height - 26, CREAM, radius=2)
        canvas.draw_circle(x + 4.8, 71, 3, CREAM)
        canvas.draw_text(x + 4.8, 71, str(index + 1), 4, CHARCOAL)
    return canvas


def draw_wooden_blocks() -> Canvas:
    canvas = Canvas(wall_color="#D9E8F5", floor_color="#FAF5EA")
    blocks = [
        (16, 61, RED),
        (39, 61, GREEN),
        (62, 61, BLUE),
        (27, 39, ORANGE),
        (50, 39, PLUM),
        (39, 17, TEAL),
    ]
    for (x, y, color), letter in zip(blocks, "DEFBCA", strict=True):
        canvas.draw_box(x, y, 22, 21.8, WOOD, radius=2.5)
        canvas.draw_box(x + 2.2, y + 2.2, 17.6, 17.4, color, radius=1.5)
        canvas.draw_text(x + 11, y + 11, letter, 13, CREAM)
    return canvas


def draw_toy_train() -> Canvas:
    canvas = Canvas(wall_color="#FCEFC7", floor_color="#9CCFB4")
    for x, y, radius in [(77, 30, 3), (71, 23, 4.2), (61, 19, 5.5)]:
        canvas.draw_circle(x, y, radius, "white")
    canvas.draw_box(10, 64, 80, 5, WOOD, radius=2)
    canvas.draw_box(13, 41, 11, 11, YELLOW)
    canvas.draw_circle(30, 46.5, 5.5, ORANGE)
    canvas.draw_box(11, 51, 27, 14, BLUE, radius=2)
    canvas.draw_polygon([(73, 36), (83, 36), (81, 50), (75, 50)], NAVY)
    canvas.draw_box(56, 47, 32, 18, GREEN, radius=6)
    canvas.draw_box(44, 35, 20, 30, RED)
    canvas.draw_box(41.5, 31, 25, 5, NAVY, radius=2.5)
    canvas.draw_box(48.5, 40, 11, 10, CREAM, radius=2)
    for x, radius in [(17, 5.5), (32, 5.5), (54, 9), (70, 5.5), (82, 5.5)]:
        canvas.draw_circle(x, 78 - radius, radius, CHARCOAL)
        canvas.draw_circle(x, 78 - radius, radius / 2.5, YELLOW)
    return canvas


def draw_stacking_rings() -> Canvas:
    canvas = Canvas(wall_color="#E9E0F3", floor_color="#FBF7F0")
    canvas.draw_box(21, 77, 58, 6, WOOD, radius=2)
    for index, color in enumerate([BLUE, GREEN, YELLOW, ORANGE, RED]):
        width = 52 - index * 7.5
        canvas.draw_box(50 - width / 2, 67.4 - index * 9.6, width, 10, color, radius=5)
        canvas.draw_box(54 - width / 2, 69.6 - index * 9.6, 7, 1.4, CREAM)
    canvas.draw_circle(50, 22.5, 7, WOOD)
    return canvas


def draw_teddy_bear() -> Canvas:
    canvas = Canvas(wall_color="#CFE6E8", floor_color="#F6EEE0")
    for x, y, radius in [(35, 22, 7), (65, 22, 7), (30, 58, 8), (70, 58, 8), (50, 63, 19)]:
        canvas.draw_circle(x, y, radius, BROWN)
        canvas.draw_circle(x, y, radius * 0.55, WOOD)
    for x in (32, 68):
        canvas.draw_circle(x, 77, 9, "#B5794A")
        canvas.draw_circle(x, 77.5, 5, CREAM)
    canvas.draw_circle(50, 34, 16.5, "#B5794A")
    canvas.draw_box(42.5, 34.5, 15, 11.5, CREAM, radius=5.7)
    canvas.draw_box(47.3, 36.3, 5.4, 3.6, CHARCOAL, radius=1.8)
    canvas.draw_box(49.7, 39, 0.6, 4, CHARCOAL, radius=0.3)
    for x in (44, 56):
        canvas.draw_circle(x, 31, 1.7, CHARCOAL)
    canvas.draw_polygon([(41, 46.5), (59, 55.5), (59, 46.5), (41, 55.5)], RED)
    canvas.draw_circle(50, 51, 2.2, "#B5362B")
    return canvas


def draw_hand_tools() -> Canvas:
    canvas = Canvas(wall_color="#3F5A66", floor_color="#3F5A66")
    canvas.draw_box(26, 24, 6, 40, WOOD)
    canvas.draw_box(25, 56, 8, 27, CHARCOAL, radius=3)
    canvas.draw_polygon([(20, 18), (35, 18), (45, 25), (34, 27), (20, 27)], STEEL)
    canvas.draw_box(14, 16.5, 7, 12, "#CDD3D9")
    for x, top, color in [(51, 22, RED), (65, 29, YELLOW), (79, 36, GREEN)]:
        canvas.draw_box(x - 1, top + 3, 2, 40, STEEL, radius=0)
        canvas.draw_polygon([(x - 1, top), (x + 1, top), (x + 1.8, top + 5), (x - 1.8, top + 5)], "#CDD3D9")
        canvas.draw_box(x - 4, 58, 8, 25, color, radius=3.5)
        canvas.draw_box(x - 1, 64, 2, 14, CHARCOAL)
    return canvas


def draw_toolbox() -> Canvas:
    canvas = Canvas(wall_color="#E4E9EC", floor_color="#B9C3C9")
    canvas.draw_box(35, 24, 30, 5, CHARCOAL, radius=2.5)
    for x in (35, 61):
        canvas.draw_box(x, 26, 4, 13, CHARCOAL)
    canvas.draw_box(15, 48, 70, 32, RED, radius=3)
    canvas.draw_box(13, 37, 74, 14, "#B5362B", radius=3)
    for x in (25, 68):
        canvas.draw_box(x, 45, 7, 13, STEEL)
        canvas.draw_box(x + 2, 52, 3, 3, CHARCOAL, radius=0.5)
    canvas.draw_box(39, 62, 22, 8, CREAM)
    canvas.draw_text(50, 66, "TOOLS", 4.6, CHARCOAL)
    return canvas


def draw_vinyl_records() -> Canvas:
    canvas = Canvas(wall_color="#F3D9A4", floor_color="#8C5A3C")
    for radius in range(24, 9, -3):
        canvas.draw_circle(66, 53, radius + 0.3, "#45484F")
        canvas.draw_circle(66, 53, radius, CHARCOAL)
    canvas.draw_circle(66, 53, 8, RED)
    canvas.draw_circle(66, 53, 1, CREAM)
    canvas.draw_box(10, 27, 52, 52, TEAL)
    for radius, color in [(17, CREAM), (13, YELLOW), (9, ORANGE), (5, RED)]:
        canvas.draw_circle(36, 57.5, radius, color)
    canvas.draw_text(36, 34, "BOSPHORUS JAZZ", 4.6, CREAM)
    return canvas


def draw_suitcase() -> Canvas:
    canvas = Canvas(wall_color="#CDE3F0", floor_color="#F1EBE0")
    for x in (41, 57):
        canvas.draw_box(x, 15, 2, 17, STEEL, radius=0)
    canvas.draw_box(39, 13, 22, 4, CHARCOAL, radius=2)
    for x in (36, 64):
        canvas.draw_circle(x, 83, 3.4, CHARCOAL)
    canvas.draw_box(29, 30, 42, 52, YELLOW, radius=6)
    for x in (35, 44, 53, 62):
        canvas.draw_box(x, 37, 2.5, 38, "#E0A92B", radius=1.25)
    canvas.draw_circle(60, 45, 5.5, TEAL)
    canvas.draw_text(60, 45, "IST", 4, CREAM)
    return canvas


def draw_moving_boxes() -> Canvas:
    canvas = Canvas(wall_color="#DDEBDD", floor_color="#F7F2E8")
    for x, y, width, height, color in [
        (13, 50, 39, 32, "#C99457"),
        (53, 54, 34, 28, WOOD),
        (25, 23, 35, 27, WOOD),
    ]:
        canvas.draw_box(x, y, width, height, color)
        canvas.draw_box(x + width / 2 - 3, y, 6, 10, BROWN, radius=0)
        canvas.draw_box(x + 4, y + height - 11, 13, 7, CREAM, radius=0.5)
        canvas.draw_box(x + 6, y + height - 8, 9, 1, CHARCOAL, radius=0.5)
    return canvas


ILLUSTRATIONS: dict[str, Callable[[], Canvas]] = {
    "book": draw_book,
    "novels": draw_novels,
    "cookbooks": draw_cookbooks,
    "picture-books": draw_picture_books,
    "wooden-blocks": draw_wooden_blocks,
    "toy-train": draw_toy_train,
    "stacking-rings": draw_stacking_rings,
    "teddy-bear": draw_teddy_bear,
    "hand-tools": draw_hand_tools,
    "toolbox": draw_toolbox,
    "vinyl-records": draw_vinyl_records,
    "suitcase": draw_suitcase,
    "moving-boxes": draw_moving_boxes,
}
