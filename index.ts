import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createNativeAdapters } from '@/services/native/createNativeAdapters';

const adapters = createNativeAdapters();

function ProductionApp(): ReactElement {
  return createElement(SafeAreaProvider, null, createElement(App, { adapters }));
}

registerRootComponent(ProductionApp);
