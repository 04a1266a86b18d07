import type { ClientCommand, ServerEvent } from '@/services/apis/schema.generated';

type FakeSocket = {
  onmessage: ((event: { data: string }) => void) | null;
  onclose: ((event: { code: number }) => void) | null;
  send: (frame: string) => void;
  close: jest.Mock;
};

const ABNORMAL_CLOSURE = 1006;

/** The server's end of the sockets that `createSocket` opens. It talks to the latest one. */
export class FakeSocketServer {
  readonly sockets: FakeSocket[] = [];
  readonly commands: ClientCommand[] = [];

  readonly createSocket = jest.fn((): WebSocket => {
    const socket: FakeSocket = {
      onmessage: null,
      onclose: null,
      send: (frame) => this.commands.push(JSON.parse(frame)),
      close: jest.fn(),
    };
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  });

  sendEvent(event: ServerEvent): void {
    this.sockets.at(-1)?.onmessage?.({ data: JSON.stringify(event) });
  }

  closeSocket(code = ABNORMAL_CLOSURE): void {
    this.sockets.at(-1)?.onclose?.({ code });
  }

  getCommands<Type extends ClientCommand['type']>(
    type: Type,
  ): Extract<ClientCommand, { type: Type }>[] {
    return this.commands.filter(
      (command): command is Extract<ClientCommand, { type: Type }> => command.type === type,
    );
  }
}
