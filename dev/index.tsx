// First, because the stores read AsyncStorage as they are imported.
import './preview/isolateTabStorage';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';

import { createDevAdapters } from './adapters/createDevAdapters';
import { DevChooserHost } from './adapters/DevChooserHost';
import { getApiUrl } from './apiUrl';
import { BrowserPreview } from './preview/BrowserPreview';
import { simulateFontScale } from './preview/simulateFontScale';

// On by default on a phone. Without it, a browser keeps inactive tabs visible behind the active one.
enableScreens();

const fontScale = Platform.OS === 'web' && sessionStorage.getItem('komshu.dev.fontScale');
if (fontScale) simulateFontScale(Number(fontScale));

const adapters = createDevAdapters(getApiUrl());
const SafeAreaSource = Platform.OS === 'web' ? BrowserPreview : SafeAreaProvider;

// Playwright opens screens through this global.
Object.assign(globalThis, { navigationRef });

function DevApp(): ReactElement {
  return (
    <SafeAreaSource>
      <App adapters={adapters} />
      <DevChooserHost />
    </SafeAreaSource>
  );
}

registerRootComponent(DevApp);
