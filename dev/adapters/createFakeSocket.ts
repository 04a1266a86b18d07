/** A browser cannot set handshake headers. The dev server turns these subprotocols into one. */
export function createFakeSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, ['bearer', token]);
}
