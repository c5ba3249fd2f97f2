import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { applyOpacity, colors, tones } from '../../../theme/theme';
import type { Coordinates } from '../location';
import type { MapMarker, MapProps } from '../map';

/** Android draws a marker into a bitmap, which must be redrawn until its text has been laid out. */
const MARKER_REDRAW_DURATION_MS = 500;

/** Google Maps on Android. Apple Maps follows `userInterfaceStyle`. */
const DARK_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.secondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.page }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.chipBorder }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
];

const toLatLng = ({ lat, lng }: Coordinates) => ({ latitude: lat, longitude: lng });

export function NativeMap({
  region: { lat, lng, latDelta, lngDelta },
  regionRevision,
  markers,
  circle,
  interactive = true,
  onRegionChange,
  onPress,
  style,
}: MapProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion({
      ...toLatLng({ lat, lng }),
      latitudeDelta: latDelta,
      longitudeDelta: lngDelta,
    });
  }, [isReady, lat, lng, latDelta, lngDelta, regionRevision]);

  return (
    <MapView
      ref={mapRef}
      style={style}
      initialRegion={{
        ...toLatLng({ lat, lng }),
        latitudeDelta: latDelta,
        longitudeDelta: lngDelta,
      }}
      userInterfaceStyle="dark"
      customMapStyle={DARK_MAP_STYLE}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={(event) => event.nativeEvent.action !== 'marker-press' && onPress?.()}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        onRegionChange?.({
          lat: latitude,
          lng: longitude,
          latDelta: latitudeDelta,
          lngDelta: longitudeDelta,
        })
      }
    >
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          strokeColor={tones.accent.border}
          fillColor={applyOpacity(colors.accent, 0.08)}
        />
      )}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

function NativeMarker({ marker }: { marker: MapMarker }) {
  const [needsRedraw, setNeedsRedraw] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setNeedsRedraw(false), MARKER_REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinates)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={marker.isRaised ? 1 : 0}
      accessibilityLabel={marker.label}
      tracksViewChanges={needsRedraw}
      stopPropagation
      onPress={marker.onPress}
    >
      {/* The marker takes the size of its first native child, which must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
