import { useEffect, useEffectEvent, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { COASTLINES } from './coastlines';
import { IconButton } from '../../src/components/ui/IconButton';
import type { Coordinates } from '../../src/services/device/location';
import type { MapProps, MapRegion } from '../../src/services/device/map';
import { applyOpacity, colors, spacing, tones } from '../../src/theme/theme';

const KM_PER_DEGREE = 111.2;
const MAX_TAP_DISTANCE = 4;

type Size = { width: number; height: number };
type Point = { x: number; y: number };

/** An equirectangular projection that fits `region` inside `size`. */
function createProjection(region: MapRegion, { width, height }: Size) {
  const lngScale = Math.cos((region.lat * Math.PI) / 180);
  const pixelsPerLat = Math.min(height / region.latDelta, width / (region.lngDelta * lngScale));
  const pixelsPerLng = pixelsPerLat * lngScale;
  return {
    pixelsPerLat,
    pixelsPerLng,
    visibleRegion: { ...region, latDelta: height / pixelsPerLat, lngDelta: width / pixelsPerLng },
    project: ({ lat, lng }: Coordinates): Point => ({
      x: width / 2 + (lng - region.lng) * pixelsPerLng,
      y: height / 2 - (lat - region.lat) * pixelsPerLat,
    }),
  };
}

/** Stands in for react-native-maps: a drawn coastline that can be dragged and zoomed. */
export function BrowserMap(props: MapProps) {
  const [size, setSize] = useState<Size | null>(null);
  const { lat, lng, latDelta, lngDelta } = props.region;
  return (
    <View
      testID="map"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[styles.map, props.style]}
    >
      {size && (
        <Viewport
          key={[lat, lng, latDelta, lngDelta, props.regionRevision].join()}
          size={size}
          {...props}
        />
      )}
    </View>
  );
}

function Viewport({
  size,
  markers,
  circle,
  interactive = true,
  ...props
}: MapProps & { size: Size }) {
  const [region, setRegion] = useState(props.region);
  const [drag, setDrag] = useState<{ start: Point; dx: number; dy: number } | null>(null);
  const { project, pixelsPerLat, pixelsPerLng, visibleRegion } = createProjection(region, size);

  const reportRegion = useEffectEvent(() => props.onRegionChange?.(visibleRegion));
  useEffect(() => reportRegion(), [region]);

  const zoom = (factor: number) =>
    setRegion({
      ...region,
      latDelta: region.latDelta * factor,
      lngDelta: region.lngDelta * factor,
    });

  const moveDrag = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    const start = drag?.start ?? { x: pageX, y: pageY };
    setDrag({ start, dx: pageX - start.x, dy: pageY - start.y });
  };

  const endDrag = () => {
    const { dx = 0, dy = 0 } = drag ?? {};
    setDrag(null);
    if (Math.hypot(dx, dy) <= MAX_TAP_DISTANCE) props.onPress?.();
    else
      setRegion({
        ...region,
        lat: region.lat + dy / pixelsPerLat,
        lng: region.lng - dx / pixelsPerLng,
      });
  };

  return (
    <>
      <View
        onStartShouldSetResponder={() => interactive}
        onResponderGrant={moveDrag}
        onResponderMove={moveDrag}
        onResponderRelease={endDrag}
        style={[
          styles.layer,
          { transform: [{ translateX: drag?.dx ?? 0 }, { translateY: drag?.dy ?? 0 }] },
        ]}
      >
        <Svg width={size.width} height={size.height} aria-hidden>
          {COASTLINES.map((coastline, index) => (
            <Polygon
              key={index}
              points={coastline
                .map(project)
                .map(({ x, y }) => `${x},${y}`)
                .join(' ')}
              fill={colors.mapLand}
              stroke={colors.chipBorder}
              strokeLinejoin="round"
            />
          ))}
          {circle && (
            <Circle
              cx={project(circle.center).x}
              cy={project(circle.center).y}
              r={(circle.radiusKm / KM_PER_DEGREE) * pixelsPerLat}
              fill={applyOpacity(colors.accent, 0.08)}
              stroke={tones.accent.border}
            />
          )}
        </Svg>
        {markers.map(({ key, coordinates, label, content, isRaised, onPress }) => {
          const { x, y } = project(coordinates);
          return (
            <Pressable
              key={key}
              role={onPress ? 'button' : 'img'}
              aria-label={label}
              onPress={onPress}
              style={[
                styles.marker,
                { left: x, top: y, zIndex: isRaised ? 1 : 0 },
                !onPress && styles.inert,
              ]}
            >
              {content}
            </Pressable>
          );
        })}
      </View>
      {interactive && (
        <View style={styles.zoomButtons}>
          <IconButton variant="overlay" icon="add" label="Zoom in" onPress={() => zoom(0.5)} />
          <IconButton variant="overlay" icon="remove" label="Zoom out" onPress={() => zoom(2)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.mapWater },
  layer: { position: 'absolute', inset: 0 },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  inert: { pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', top: spacing.md, right: spacing.md, gap: spacing.sm },
});
