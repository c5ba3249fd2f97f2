import { useMutation } from '@tanstack/react-query';
import { useFormikContext } from 'formik';

import type { DealerFormValues } from './dealerForm';
import {
  OverseasLocalityFields,
  StreetAddressField,
} from '../../components/location/addressFields';
import { LocalityPicker } from '../../components/location/LocalityPicker';
import { fetchNearestLocality, type Locality } from '../../components/location/localityQueries';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FieldFrame } from '../../components/ui/FieldFrame';
import { ChoiceField } from '../../components/ui/form/fields';
import { FormField } from '../../components/ui/form/FormField';
import { describeError } from '../../services/api/errors';
import { COUNTRY_OPTIONS } from '../../services/catalog';
import { useDeviceServices } from '../../services/device/DeviceServices';
import { useHandOffs } from '../../services/device/handOffs';
import type { Coordinates } from '../../services/device/location';

const EMPTY_YARD = { locality: '', region: '', postcode: '', position: null };

function getLocalityFields({ name, region, postcode, country, lat, lng }: Locality) {
  return { locality: name, region, postcode, country, position: { lat, lng } };
}

/** The yard's address and position, from the locality table or from where the dealer stands. */
export function YardFields() {
  const { location } = useDeviceServices();
  const { openSettings } = useHandOffs();
  const { values, setValues } = useFormikContext<DealerFormValues>();
  const isOverseas = values.country === 'other';
  const updateValues = (changes: Partial<DealerFormValues>) =>
    void setValues((current) => ({ ...current, ...changes }));

  const positioning = useMutation({
    async mutationFn() {
      const result = await location.requestPosition();
      if (result.status !== 'granted') return result.status;
      const locality = await fetchNearestLocality(result.coordinates);
      const place = locality ? getLocalityFields(locality) : ({ country: 'other' } as const);
      updateValues({ ...place, position: result.coordinates });
      return result.status;
    },
  });

  return (
    <>
      <ChoiceField
        name="country"
        label="Country"
        options={COUNTRY_OPTIONS}
        onValueChange={() => updateValues(EMPTY_YARD)}
      />
      <StreetAddressField />
      {isOverseas ? (
        <OverseasLocalityFields />
      ) : (
        <FormField<string> name="locality">
          {({ value, error }) => (
            <LocalityPicker
              label="Suburb or town"
              valueText={value && `${value}, ${values.region} ${values.postcode}`}
              error={error}
              onSelect={(locality) => updateValues(getLocalityFields(locality))}
            />
          )}
        </FormField>
      )}
      {/* Above the button, which ends the form: below it they would be off screen. */}
      {positioning.data === 'denied' && (
        <Banner
          tone="warning"
          message="Location is off for Haulyard. Allow it to pin your yard exactly."
          action={{ label: 'Settings', onPress: openSettings }}
        />
      )}
      {positioning.data === 'unavailable' && (
        <Banner tone="warning" message="We couldn’t get your position. Try again outdoors." />
      )}
      {positioning.error && <Banner tone="warning" message={describeError(positioning.error)} />}
      <FormField<Coordinates | null> name="position">
        {({ value, error }) => (
          <FieldFrame
            label="Map position"
            // In Australia and New Zealand the locality sets the position, and shows the error.
            error={isOverseas ? error : undefined}
            hint={
              value
                ? `Directions lead to ${value.lat.toFixed(4)}, ${value.lng.toFixed(4)}.`
                : 'Tap this at your yard, and directions lead to your gate.'
            }
          >
            <Button
              compact
              variant="secondary"
              icon="navigate-outline"
              label="Use current location"
              busy={positioning.isPending}
              onPress={() => positioning.mutate()}
            />
          </FieldFrame>
        )}
      </FormField>
    </>
  );
}
