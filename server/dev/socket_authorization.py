from starlette.types import ASGIApp, Message, Receive, Scope, Send

BEARER_SUBPROTOCOL = "bearer"


class SocketAuthorizationMiddleware:
    """Turns the subprotocols ["bearer", token] into the Authorization header, which a browser cannot send."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols", [])
        if len(subprotocols) != 2 or subprotocols[0] != BEARER_SUBPROTOCOL:
            return await self.app(scope, receive, send)

        async def send_with_subprotocol(message: Message) -> None:
            if message["type"] == "websocket.accept":
                message["subprotocol"] = BEARER_SUBPROTOCOL
            await send(message)

        headers = [*scope["headers"], (b"authorization", f"Bearer {subprotocols[1]}".encode())]
        return await self.app({**scope, "headers": headers}, receive, send_with_subprotocol)
