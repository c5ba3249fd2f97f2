import { useState } from 'react';

import type { Locality } from './localityQueries';
import { LocalitySheet } from './LocalitySheet';
import { PickerButton, type PickerButtonProps } from '../ui/PickerButton';

type LocalityPickerProps = Omit<PickerButtonProps, 'onPress'> & {
  onSelect: (locality: Locality) => void;
  includeRegions?: boolean;
};

/** A form control that opens the LocalitySheet. */
export function LocalityPicker({
  onSelect,
  includeRegions = false,
  ...buttonProps
}: LocalityPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        icon="location-outline"
        placeholder="Postcode or town"
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <LocalitySheet
        visible={isOpen}
        title={buttonProps.label}
        includeRegions={includeRegions}
        onSelect={(locality) => {
          setIsOpen(false);
          onSelect(locality);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
