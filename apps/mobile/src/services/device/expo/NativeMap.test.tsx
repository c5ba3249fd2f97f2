import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { NativeMap } from './NativeMap';

const REGION = { lat: -32, lng: 148, latDelta: 2, lngDelta: 3 };
const MARKER = { key: 'pin', label: 'Kenworth', coordinates: REGION, content: <Text>$380k</Text> };

it('places a marker at its coordinates', () => {
  render(<NativeMap region={REGION} markers={[MARKER]} />);

  expect(screen.getByLabelText('Kenworth')).toHaveProp('coordinate', {
    latitude: -32,
    longitude: 148,
  });
});

it('reports the region where the map comes to rest', () => {
  const onRegionChange = jest.fn();
  render(<NativeMap region={REGION} markers={[]} onRegionChange={onRegionChange} />);

  fireEvent(screen.root, 'regionChangeComplete', {
    latitude: -41,
    longitude: 174,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: -41, lng: 174, latDelta: 1, lngDelta: 2 });
});

it('does not report a marker press as a press on the map', () => {
  const onPress = jest.fn();
  render(<NativeMap region={REGION} markers={[MARKER]} onPress={onPress} />);

  screen.root.props.onPress({ nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});
