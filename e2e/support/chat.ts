import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page, type WebSocketRoute } from '@playwright/test';

import type { Translate } from '@/i18n/translate';
import type { OfferPublic, ServerEvent } from '@/services/apis/schema.generated';

import type { TestApi, TestUser } from './api';
import { navigateTo } from './navigation';
import { createOffer } from './offers';

type Chat = { owner: TestUser; requester: TestUser; offer: OfferPublic };

export const FIRST_MESSAGE = 'Is it still available?';
const LONG_PRESS_DURATION_MS = 800;

/** Creates two users and a request for a free item, which opens their chat with `FIRST_MESSAGE`. */
export async function createChat(api: TestApi): Promise<Chat> {
  const owner = await api.createUser({ displayName: 'Deniz Ö.' });
  const requester = await api.createUser({ displayName: 'Elif A.' });
  const listing = await owner.createListing({ mode: 'donation' });
  return {
    owner,
    requester,
    offer: await createOffer(requester, listing, { message: FIRST_MESSAGE }),
  };
}

/** Sends texts over a socket of `sender`'s own, as another phone would, each after the last is stored. */
export function sendTexts(
  sender: TestUser,
  { conversationId }: { conversationId: string },
  bodies: string[],
): Promise<void> {
  const url = `${sender.apiUrl.replace(/^http/, 'ws')}/ws`;
  const socket = new WebSocket(url, ['bearer', sender.token]);
  const remainingBodies = [...bodies];
  let clientId: string | undefined;

  function sendNextText(): void {
    const body = remainingBodies.shift();
    if (body === undefined) return socket.close(1000);
    clientId = randomUUID();
    socket.send(JSON.stringify({ type: 'message.send', conversationId, clientId, body }));
  }

  return new Promise((resolve, reject) => {
    socket.onmessage = ({ data }): void => {
      const event: ServerEvent = JSON.parse(data);
      const isStored = event.type === 'message.new' && event.message.clientId === clientId;
      if (event.type === 'ready' || isStored) sendNextText();
      if (event.type === 'error') reject(new Error(`message.send failed with code=${event.code}`));
    };
    socket.onclose = ({ code }): void =>
      code === 1000 ? resolve() : reject(new Error(`The socket closed with code=${code}`));
  });
}

export function getMessageList(page: Page): Locator {
  return page.getByTestId('message-list');
}

export function getComposer(page: Page, t: Translate): Locator {
  return page.getByRole('textbox', { name: t('chat.composer.placeholder') });
}

export async function openChat(
  page: Page,
  { conversationId }: { conversationId: string },
): Promise<void> {
  await navigateTo(page, 'Chat', { conversationId });
  await expect(getMessageList(page)).toBeVisible();
}

export async function longPressMessage(page: Page, text: string): Promise<void> {
  await getMessageList(page).getByText(text).click({ delay: LONG_PRESS_DURATION_MS });
}

export async function typeAndSend(page: Page, t: Translate, text: string): Promise<void> {
  await getComposer(page, t).fill(text);
  await page.getByRole('button', { name: t('chat.composer.send'), exact: true }).click();
}

/** A proxy between the app and the server's socket. Pass `install` as `beforeLoad`. */
export class SocketProxy {
  private state: 'open' | 'dropping' | 'refusing' = 'open';
  private socket: WebSocketRoute | undefined;

  readonly install = (page: Page): Promise<void> =>
    page.routeWebSocket(/\/ws$/, (socket) => {
      if (this.state === 'refusing') return socket.close();
      this.socket = socket;
      socket.connectToServer().onMessage((frame) => this.state === 'open' && socket.send(frame));
    });

  /** Drops what the server sends, as a connection that is about to fail does. */
  dropEvents(): void {
    this.state = 'dropping';
  }

  /** Closes the app's socket and refuses new ones. HTTP keeps working. */
  async disconnect(): Promise<void> {
    this.state = 'refusing';
    await this.socket?.close();
  }

  restore(): void {
    this.state = 'open';
  }
}
