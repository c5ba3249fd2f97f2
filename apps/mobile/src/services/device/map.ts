import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './location';

/** A centre, and the visible height and width in degrees. */
export type MapRegion = Coordinates & { latDelta: number; lngDelta: number };

export type MapMarker = {
  /** Must change when `content` does, because native markers are drawn once. */
  key: string;
  coordinates: Coordinates;
  /** The accessible name. */
  label: string;
  /** Centred on the coordinates. */
  content: ReactElement;
  isRaised?: boolean;
  onPress?: () => void;
};

export type MapProps = {
  /** The map starts here, and moves whenever these values change. */
  region: MapRegion;
  /** A new value moves the map back to `region` after the user has left it. */
  regionRevision?: number;
  markers: MapMarker[];
  circle?: { center: Coordinates; radiusKm: number };
  /** False for a still preview inside scrolling content. */
  interactive?: boolean;
  /** Called when the map comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
  /** A tap that missed every marker. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};
