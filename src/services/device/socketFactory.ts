/** Opens a WebSocket to `url` whose handshake carries the session `token`. */
export type SocketFactory = (url: string, token: string) => WebSocket;
