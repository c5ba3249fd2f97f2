import { type ComponentType, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createOriginMarker, createPinMarker, getPinKey } from './markers';
import { PinCard, YardPanel } from './PinListings';
import { canSplitPin, mergeOverlappingPins, type Pin } from './pins';
import { convertRegionToBounds, fitBounds, getSearchRegion, hasMovedFrom } from './regions';
import { Badge } from '../../../components/ui/Badge';
import { Chip } from '../../../components/ui/Chip';
import { QueryBanner, QueryFallback } from '../../../components/ui/QueryView';
import { Spinner } from '../../../components/ui/Spinner';
import { useHardwareBack } from '../../../navigation/useHardwareBack';
import type { MapProps, MapRegion } from '../../../services/device/map';
import { useSearchOrigin } from '../../../store/searchOrigin';
import { colors, radii, spacing } from '../../../theme/theme';
import { FLOATING_ACTIONS_CLEARANCE } from '../FloatingActions';
import { usePins } from '../queries';
import {
  createSearchRequest,
  getSearchPosition,
  type SearchParams,
  updateParams,
} from '../searchParams';

type ResultsMapProps = {
  MapView: ComponentType<MapProps>;
  params: SearchParams;
  onChange: (params: SearchParams) => void;
  onClose: () => void;
};

/** The zoomed cluster and the selected pin, which belong to one search. */
type MapFocus = {
  requestKey: string;
  zoomRegion?: MapRegion;
  zoomCount: number;
  selectedPin?: Pin;
};

/** Every match as a pin. The server clusters the matches inside the viewport. */
export function ResultsMap({ MapView, params, onChange, onClose }: ResultsMapProps) {
  const insets = useSafeAreaInsets();
  const origin = useSearchOrigin();
  const position = getSearchPosition(params, origin);
  const request = createSearchRequest(params, origin);
  const requestKey = JSON.stringify(request);

  const [viewport, setViewport] = useState<MapRegion | null>(null);
  const [lastFocus, setFocus] = useState<MapFocus | null>(null);
  const focus = lastFocus?.requestKey === requestKey ? lastFocus : { requestKey, zoomCount: 0 };
  const { selectedPin } = focus;

  const overview = usePins(request);
  const visiblePins = usePins({ ...request, ...(viewport && convertRegionToBounds(viewport)) });
  const searchRegion = getSearchRegion(request, overview.data?.bounds);
  const serverPins = (visiblePins.data ?? overview.data)?.pins ?? [];
  const pins = mergeOverlappingPins(serverPins, viewport ?? searchRegion);

  const clearSelection = () => setFocus({ ...focus, selectedPin: undefined });
  const pressPin = (pin: Pin) =>
    setFocus(
      canSplitPin(pin)
        ? { requestKey, zoomRegion: fitBounds(pin.bounds), zoomCount: focus.zoomCount + 1 }
        : { ...focus, selectedPin: pin },
    );
  const searchArea = (area: MapRegion) =>
    onChange(updateParams(params, { ...convertRegionToBounds(area), radius_km: undefined }));
  useHardwareBack(selectedPin ? clearSelection : onClose);

  if (!overview.data) {
    return (
      <View style={[styles.container, styles.fallback]}>
        <QueryFallback
          query={overview}
          skeleton={<Spinner label="Loading the map" size="large" />}
        />
      </View>
    );
  }

  const selectedKey = selectedPin && getPinKey(selectedPin);
  return (
    <View style={styles.container}>
      <MapView
        region={focus.zoomRegion ?? searchRegion}
        regionRevision={focus.zoomCount}
        markers={[
          ...(position ? [createOriginMarker(position)] : []),
          ...pins.map((pin) =>
            createPinMarker(pin, getPinKey(pin) === selectedKey, () => pressPin(pin)),
          ),
        ]}
        circle={
          position && request.radius_km
            ? { center: position, radiusKm: request.radius_km }
            : undefined
        }
        onRegionChange={setViewport}
        onPress={clearSelection}
        style={styles.map}
      />
      <View style={styles.topOverlay}>
        <View style={styles.banner}>
          <QueryBanner query={{ ...visiblePins, data: pins }} subject="pins" />
        </View>
        {viewport && hasMovedFrom(searchRegion, viewport) && (
          <Chip icon="refresh" label="Search this area" onPress={() => searchArea(viewport)} />
        )}
        {pins.length === 0 && !visiblePins.isFetching && (
          <Badge tone="overlay" label="No matches in this area" />
        )}
      </View>
      {selectedPin?.count === 1 && (
        <View style={[styles.card, { bottom: insets.bottom + FLOATING_ACTIONS_CLEARANCE }]}>
          <PinCard pin={selectedPin} request={request} />
        </View>
      )}
      {selectedPin && selectedPin.count > 1 && (
        <YardPanel key={selectedKey} pin={selectedPin} request={request} onClose={clearSelection} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, backgroundColor: colors.mapWater },
  fallback: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  map: { flex: 1 },
  topOverlay: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  banner: { alignSelf: 'stretch', borderRadius: radii.control, backgroundColor: colors.sheet },
  card: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
});
