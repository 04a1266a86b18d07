import gc

import uvicorn
from starlette.types import ASGIApp

# Above the longest request, an AI draft.
SHUTDOWN_TIMEOUT_SECONDS = 22
# A larger message closes its socket with code 1009.
MAX_SOCKET_MESSAGE_BYTES = 64 * 1024
GC_FIRST_THRESHOLD = 50_000


def run_http_server(app: ASGIApp, *, host: str, port: int) -> None:
    """Serve until SIGINT or SIGTERM, then let running requests and jobs finish. Logging is left as it is."""
    # With the defaults, a full collection pauses every socket of the process for hundreds of milliseconds.
    gc.freeze()
    gc.set_threshold(GC_FIRST_THRESHOLD)
    uvicorn.run(
        app,
        host=host,
        port=port,
        lifespan="on",
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Compression costs memory for each open socket, and chat messages are short.
        ws_per_message_deflate=False,
    )
