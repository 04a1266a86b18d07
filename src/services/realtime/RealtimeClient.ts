import type { ClientCommand, ServerEvent } from '@/services/apis/schema.generated';

export type RealtimeNotification = ServerEvent | { type: 'disconnected'; closeCode?: number };

type Listener = (notification: RealtimeNotification) => void;

export const FIRST_RETRY_DELAY_MS = 500;
export const MAX_RETRY_DELAY_MS = 10_000;
export const PING_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 8_000;

/** Exponential backoff with jitter, so that the clients of a restarted server arrive spread out. */
export function getRetryDelay(failureCount: number): number {
  const maxDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}

/** Keeps one socket open between `start` and `stop`, and replaces it when it closes or stops responding. */
export class RealtimeClient {
  private createSocket: (() => WebSocket) | null = null;
  private socket: WebSocket | null = null;
  private isReady = false;
  private failureCount = 0;
  /** The one pending step: the next attempt, the next ping, or the response timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<Listener>();

  /** True from the server's `ready` event until the socket is lost. */
  readonly isConnected = (): boolean => this.isReady;

  readonly subscribe = (listener: Listener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(createSocket: () => WebSocket): void {
    this.stop();
    this.createSocket = createSocket;
    this.failureCount = 0;
    this.connect();
  }

  stop(): void {
    this.createSocket = null;
    this.disconnect();
  }

  /** Skips the wait: retries at once without a socket, and pings a connected one. */
  checkConnection(): void {
    if (this.isReady) {
      this.ping();
    } else if (!this.socket) {
      this.connect();
    }
  }

  /** Returns false, and sends nothing, while disconnected. */
  send(command: ClientCommand): boolean {
    if (this.isReady) this.socket?.send(JSON.stringify(command));
    return this.isReady;
  }

  private connect(): void {
    if (!this.createSocket) return;
    this.socket = this.createSocket();
    this.socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data));
    this.socket.onclose = ({ code }) => this.reconnect(code);
    this.schedule(() => this.reconnect(), RESPONSE_TIMEOUT_MS);
  }

  private disconnect(closeCode?: number): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
    this.isReady = false;
    this.notify({ type: 'disconnected', closeCode });
  }

  private reconnect(closeCode?: number): void {
    this.disconnect(closeCode);
    this.schedule(() => this.connect(), getRetryDelay(this.failureCount));
    this.failureCount += 1;
  }

  private ping(): void {
    this.schedule(() => this.reconnect(), RESPONSE_TIMEOUT_MS);
    this.send({ type: 'ping' });
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
    }
    this.schedule(() => this.ping(), PING_INTERVAL_MS);
    this.notify(event);
  }

  private schedule(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private notify(notification: RealtimeNotification): void {
    this.listeners.forEach((listener) => listener(notification));
  }
}

export const realtimeClient = new RealtimeClient();
