export type Coordinates = { lat: number; lng: number };

export type PositionResult =
  | { status: 'granted'; coordinates: Coordinates }
  /** `unavailable`: permitted, but location is switched off or no fix arrived in time. */
  | { status: 'denied' | 'unavailable' };

export type LocationService = {
  /** Reads the position, showing the permission prompt if needed. Call it only from a tap. */
  requestPosition(): Promise<PositionResult>;
  /** True when `requestPosition` would show no permission prompt or settings dialog. */
  canLocateWithoutPrompt(): Promise<boolean>;
};
