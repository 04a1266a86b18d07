import gc
from contextlib import suppress
from types import FrameType

import uvicorn
from starlette.types import ASGIApp

from komshu.realtime.settings import UVICORN_SOCKET_OPTIONS

# Above the longest request, an AI draft.
SHUTDOWN_TIMEOUT_SECONDS = 22
YOUNG_COLLECTION_THRESHOLD = 50_000


class GracefulServer(uvicorn.Server):
    """Does not force the exit on a second SIGINT: a process manager forwards Ctrl-C, so it arrives twice."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        super().handle_exit(sig, frame)
        self.force_exit = False


def run_http_server(app: ASGIApp, *, host: str, port: int) -> None:
    """Serve until SIGINT or SIGTERM, then let running requests and jobs finish. Logging is left as it is."""
    tune_garbage_collector()
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        lifespan="on",
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        **UVICORN_SOCKET_OPTIONS,
    )
    # After shutting down, uvicorn raises the signal again.
    with suppress(KeyboardInterrupt):
        GracefulServer(config).run()


def tune_garbage_collector() -> None:
    """Make full collections rare and short: by default they stall every socket for over 200 ms."""
    gc.freeze()
    gc.set_threshold(YOUNG_COLLECTION_THRESHOLD)
