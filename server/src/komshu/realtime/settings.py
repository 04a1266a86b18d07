"""What an entry point sets so that one process can serve thousands of sockets."""

from typing import TypedDict

# The longest message is 12 KB when every character is an escaped surrogate pair.
MAX_FRAME_BYTES = 16 * 1024


class SocketOptions(TypedDict):
    ws_max_size: int
    ws_per_message_deflate: bool


# Compression would keep two zlib contexts per socket, for frames that are mostly under 1 KB.
UVICORN_SOCKET_OPTIONS = SocketOptions(ws_max_size=MAX_FRAME_BYTES, ws_per_message_deflate=False)
