import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Adapters, DateTimePickerProps, MapViewProps } from '@/services/device';

/** Renders each marker as a button. `fireEvent(map, 'regionChange', region)` moves the map. */
function TestMapView({ ref, markers = [], ...props }: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => props.onRegionChange?.(region) }));

  const reportInitialRegion = useEffectEvent(() => props.onRegionChange?.(props.initialRegion));
  useEffect(() => reportInitialRegion(), []);

  return (
    <View testID="map" accessibilityLabel={props.accessibilityLabel}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={() => props.onMarkerPress?.(marker.id)}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

/** `fireEvent(picker, 'confirm', date)` picks a value, and `fireEvent(picker, 'cancel')` closes it. */
function TestDateTimePicker({ mode }: DateTimePickerProps): ReactElement {
  return <View testID={`${mode}-picker`} />;
}

/** Returns adapters whose methods are Jest mocks that succeed. Change one with `jest.mocked`. */
export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
  let storedPhotoCount = 0;

  return {
    config: {
      apiUrl: 'https://api.example.com',
      contactEmail: 'support@example.com',
      appVersion: '1.0.0',
    },
    googleSignIn: {
      signIn: jest.fn(async () => ({ status: 'success', idToken: 'google-id-token' }) as const),
      signOut: jest.fn(async () => {}),
    },
    tokenStorage: {
      getToken: jest.fn(async () => null),
      setToken: jest.fn(async () => {}),
      deleteToken: jest.fn(async () => {}),
    },
    location: {
      getCurrentLocation: jest.fn(
        async () => ({ status: 'success', coordinates: { lat: 40.9903, lng: 29.029 } }) as const,
      ),
    },
    photos: {
      pickPhotos: jest.fn(async () => ({
        status: 'success' as const,
        photos: [{ uri: 'file:///cache/picked.heic' }],
      })),
      getPendingPhotos: jest.fn(async () => []),
      storePhoto: jest.fn(async () => `photo-${++storedPhotoCount}.jpg`),
      getPhotoUri: jest.fn((fileName) => `file:///photos/${fileName}`),
      getFormPart: jest.fn(async (fileName) => ({
        uri: `file:///photos/${fileName}`,
        name: fileName,
        type: 'image/jpeg',
      })),
      deletePhoto: jest.fn(),
      deleteAllPhotos: jest.fn(),
    },
    push: {
      getPermissionStatus: jest.fn(async () => 'granted' as const),
      requestPermission: jest.fn(async () => 'granted' as const),
      getToken: jest.fn(async () => 'ExponentPushToken[test]'),
      register: jest.fn(async () => {}),
      unregister: jest.fn(async () => {}),
      onReceive: jest.fn(() => () => {}),
      onTap: jest.fn(() => () => {}),
      setForegroundFilter: jest.fn(),
      setBadgeCount: jest.fn(async () => {}),
    },
    share: {
      shareLink: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    clipboard: { hasSystemConfirmation: false, copyText: jest.fn(async () => {}) },
    system: { openSettings: jest.fn(async () => {}), setColorScheme: jest.fn() },
    createSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() }) as unknown as WebSocket),
    MapView: TestMapView,
    DateTimePicker: TestDateTimePicker,
    ...overrides,
  };
}
