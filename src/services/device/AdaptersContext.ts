import { createContext, useContext } from 'react';

import type { Adapters } from './adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters was called outside an AdaptersContext provider');
  }
  return adapters;
}
