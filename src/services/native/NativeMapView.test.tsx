import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapViewProps } from '@/services/device';

import { VIEW_TRACKING_DURATION_MS } from './NativeMapMarker';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
}));

const NATIVE_REGION = { latitude: 38, longitude: 27, latitudeDelta: 1, longitudeDelta: 2 };
const MARKER = {
  id: 'listing-1',
  coordinates: { lat: 41, lng: 29 },
  content: <View />,
  accessibilityLabel: 'Blue chair',
};

function buildMap(props: Partial<MapViewProps> = {}) {
  return (
    <NativeMapView
      initialRegion={{ lat: 41, lng: 29, latDelta: 0.1, lngDelta: 0.1 }}
      colorScheme="light"
      accessibilityLabel="Map"
      markers={[MARKER]}
      {...props}
    />
  );
}

test('reports the visible region after a pan', async () => {
  const onRegionChange = jest.fn();
  await render(buildMap({ onRegionChange }));

  await fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith({ lat: 38, lng: 27, latDelta: 1, lngDelta: 2 });
});

test('keeps the visible region when the color scheme changes', async () => {
  await render(buildMap());
  await fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', NATIVE_REGION);

  await screen.rerender(buildMap({ colorScheme: 'dark' }));

  expect(screen.getByLabelText('Map').props).toMatchObject({
    userInterfaceStyle: 'dark',
    initialRegion: NATIVE_REGION,
  });
});

test('reports the id of a pressed marker', async () => {
  const onMarkerPress = jest.fn();
  await render(buildMap({ onMarkerPress }));

  await fireEvent.press(screen.getByLabelText('Blue chair'));

  expect(onMarkerPress).toHaveBeenCalledWith('listing-1');
});

test('does not report a marker press as a press on the map', async () => {
  const onPress = jest.fn();
  await render(buildMap({ onPress }));

  await fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { action: 'marker-press', coordinate: NATIVE_REGION },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('stops redrawing a marker after the tracking duration', async () => {
  await render(buildMap());

  await act(() => jest.advanceTimersByTimeAsync(VIEW_TRACKING_DURATION_MS));

  expect(screen.getByLabelText('Blue chair')).toHaveProp('tracksViewChanges', false);
});

test('redraws a marker when its renderKey changes', async () => {
  await render(buildMap());
  await act(() => jest.advanceTimersByTimeAsync(VIEW_TRACKING_DURATION_MS));

  await screen.rerender(buildMap({ markers: [{ ...MARKER, renderKey: 'selected' }] }));

  expect(screen.getByLabelText('Blue chair')).toHaveProp('tracksViewChanges', true);
});
