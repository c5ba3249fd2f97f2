import { useState } from 'react';

import { createDeviceOrigin } from './deviceOrigin';
import { LocalitySheet } from '../../components/location/LocalitySheet';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { TextButton } from '../../components/ui/TextButton';
import { useDeviceServices } from '../../services/device/DeviceServices';
import { useHandOffs } from '../../services/device/handOffs';
import { type SearchOrigin, setSearchOrigin, useSearchOrigin } from '../../store/searchOrigin';

const FAILURE_MESSAGES = {
  denied: 'Location access is off. Enter a postcode or town instead.',
  unavailable: 'We couldn’t find your position. Enter a postcode or town instead.',
};

/**
 * Sets the search origin from the device, or from a typed place when that fails.
 * The caller renders `sheet`. `onOriginSet` runs after the origin has been stored.
 */
export function useOriginPrompt(onOriginSet?: () => void) {
  const { location } = useDeviceServices();
  const { openSettings } = useHandOffs();
  const hasOrigin = useSearchOrigin() !== null;
  const [isLocating, setIsLocating] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [failure, setFailure] = useState<keyof typeof FAILURE_MESSAGES | null>(null);

  const closeSheet = () => {
    setIsSheetOpen(false);
    setFailure(null);
  };

  const applyOrigin = (origin: SearchOrigin | null) => {
    setSearchOrigin(origin);
    closeSheet();
    if (origin) onOriginSet?.();
  };

  const locateDevice = async () => {
    setIsLocating(true);
    try {
      const result = await location.requestPosition();
      if (result.status === 'granted') {
        applyOrigin(await createDeviceOrigin(result.coordinates));
      } else {
        setFailure(result.status);
        setIsSheetOpen(true);
      }
    } finally {
      setIsLocating(false);
    }
  };

  const settingsAction = { label: 'Settings', onPress: openSettings };
  const sheet = (
    <LocalitySheet
      visible={isSheetOpen}
      title="Where are you?"
      onSelect={({ lat, lng, label }) => applyOrigin({ lat, lng, label, source: 'typed' })}
      onClose={closeSheet}
    >
      {failure && (
        <Banner
          message={FAILURE_MESSAGES[failure]}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
      <Button
        compact
        variant="secondary"
        icon="navigate-outline"
        label="Use my current location"
        busy={isLocating}
        onPress={locateDevice}
      />
      {hasOrigin && (
        <TextButton icon="close" label="Forget my location" onPress={() => applyOrigin(null)} />
      )}
    </LocalitySheet>
  );

  return { locateDevice, isLocating, openSheet: () => setIsSheetOpen(true), sheet };
}
