import { haversineM, metresPerPoint } from '@bringsel/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { themes } from '../../theme';
import MapCanvas from './map-canvas';
import { MarkerGrips } from './marker-grips';
import { trackOverlay } from './track-overlays';

const CAMERA = { center: { lat: 49.5, lon: 8.5 }, zoom: 15, bearing: 0 };

const trackTo = (id, lat) =>
  trackOverlay(
    { id, role: 'dog', pressable: true, segments: [[CAMERA.center, { lat, lon: 8.5 }]] },
    themes.day.color,
  );

function showMap(overlays, onPress = jest.fn()) {
  const canvas = (shown) => (
    <MapCanvas
      baseStyle={{ version: 8 }}
      initialCamera={CAMERA}
      markers={[]}
      overlays={shown}
      onPress={onPress}
    />
  );
  render(canvas(overlays));
  fireEvent(screen.root, 'layout');
  return (next) => screen.rerender(canvas(next));
}

it('serializes only the track that grew', () => {
  const resting = trackTo('resting', 49.6);
  const toJSON = jest.fn(() => ({}));
  resting.data = { ...resting.data, toJSON };
  const update = showMap([resting, trackTo('walking', 49.6)]);
  update([{ ...resting, layers: [...resting.layers] }, trackTo('walking', 49.7)]);
  expect(toJSON).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_getAllByType('MLRNGeoJSONSource')[1].props.data).toContain('49.7');
});

it('stacks an overlay that comes later where the list puts it', () => {
  showMap([trackTo('upper', 49.6)])([trackTo('lower', 49.6), trackTo('upper', 49.6)]);
  const layers = screen.UNSAFE_getAllByType('MLRNLayer').map(({ props }) => props);
  expect(layers.map(({ afterId }) => afterId)).toEqual([
    'base:top',
    ...layers.slice(0, 3).map(({ id }) => id),
  ]);
});

it('draws a track on a fresh layer once it is no longer faded', () => {
  const track = { id: 'kira', role: 'dog', segments: [] };
  const line = () => screen.UNSAFE_getAllByType('MLRNLayer')[1];
  const update = showMap([trackOverlay({ ...track, faded: true }, themes.day.color)]);
  const faded = line();
  update([trackOverlay({ ...track, faded: true }, themes.night.color)]);
  expect(line() === faded).toBe(true);
  update([trackOverlay(track, themes.night.color)]);
  expect(line() === faded).toBe(false);
});

it('tells which overlay was pressed', () => {
  const onPress = jest.fn();
  showMap([trackTo('kira', 49.6)], onPress);
  const nativeEvent = { lngLat: [368.5, 49.55], features: [{ properties: { end: 'start' } }] };
  screen.UNSAFE_getByType('MLRNGeoJSONSource').props.onPress({ nativeEvent, stopPropagation() {} });
  expect(onPress.mock.calls).toEqual([
    [
      { lat: 49.55, lon: 8.5 },
      { overlayId: 'kira', properties: { end: 'start' } },
    ],
  ]);
});

it('moves a marker as far as the finger, and takes a wobble for a tap', () => {
  const marker = { id: 'corner', at: CAMERA.center, onDrag: jest.fn(), onPress: jest.fn() };
  render(
    <MarkerGrips
      markers={[marker]}
      camera={createStore(() => ({ settled: { ...CAMERA, width: 400, height: 600 } }))}
    />,
  );
  function touch(travel) {
    const at = (pageX) => ({ nativeEvent: { locationX: 3, locationY: 40, pageX, pageY: 500 } });
    screen.root.props.onResponderGrant(at(180));
    screen.root.props.onResponderMove(at(180 + travel));
    screen.root.props.onResponderRelease(at(180 + travel));
  }

  touch(3);
  touch(100);
  expect(marker.onPress).toHaveBeenCalledTimes(1);
  const [[, first], [to, last]] = marker.onDrag.mock.calls;
  expect([first, last]).toEqual(['start', 'end']);
  expect(to.lon).toBeGreaterThan(8.5);
  expect(haversineM(CAMERA.center, to)).toBeCloseTo(100 * metresPerPoint(49.5, 15), 0);
});
