/** React Native's constructor takes handshake headers, which the DOM typings do not declare. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: string[] | undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createNativeSocket(url: string, token: string): WebSocket {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  return new NativeWebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}
