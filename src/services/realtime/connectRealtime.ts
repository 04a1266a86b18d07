import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Adapters } from '@/services/device';

import { applyToCache } from './applyToCache';
import { realtimeClient } from './RealtimeClient';

type RealtimeSession = { token: string; userId: string };

/** Keeps the socket open whenever the device is online. Returns the function that closes it. */
export function connectRealtime(
  { config, createSocket }: Adapters,
  { token, userId }: RealtimeSession,
): () => void {
  const url = `${config.apiUrl.replace(/^http/, 'ws')}/ws`;

  function handleNetworkChange(isOnline: boolean): void {
    if (isOnline) realtimeClient.start(() => createSocket(url, token));
    else realtimeClient.stop();
  }

  const unsubscribers = [
    realtimeClient.subscribe((event) => applyToCache(event, userId)),
    onlineManager.subscribe(handleNetworkChange),
    // The system can drop a background app's socket without a close event.
    focusManager.subscribe((isFocused) => isFocused && realtimeClient.checkConnection()),
  ];
  handleNetworkChange(onlineManager.isOnline());

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    realtimeClient.stop();
  };
}
