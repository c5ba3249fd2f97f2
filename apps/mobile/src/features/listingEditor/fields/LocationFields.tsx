import { onlineManager, useMutation } from '@tanstack/react-query';
import { useFormikContext } from 'formik';

import {
  OverseasLocalityFields,
  StreetAddressField,
} from '../../../components/location/addressFields';
import { LocalityPicker } from '../../../components/location/LocalityPicker';
import { fetchNearestLocality, type Locality } from '../../../components/location/localityQueries';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { FormField } from '../../../components/ui/form/FormField';
import { TextButton } from '../../../components/ui/TextButton';
import { useDeviceServices } from '../../../services/device/DeviceServices';
import { useHandOffs } from '../../../services/device/handOffs';
import type { Coordinates } from '../../../services/device/location';
import { useIsOnline } from '../../../services/query/useIsOnline';
import type { Profile } from '../../account/queries';
import { type ListingFormValues, LOCATION_FIELDS, pickLocation } from '../form/values';

const POSITION_FAILURE_MESSAGES = {
  denied: 'Location is off for Haulyard. Allow it in Settings, or search for the town.',
  unavailable: 'We couldn’t get your position. Try again outdoors, or search for the town.',
};

const OFFLINE_HINT = 'Searching for a town needs signal. Use your current location instead.';

const NO_PLACE = { country: '', region: '', locality: '', postcode: '' } as const;
const NO_POSITION = { lat: null, lng: null };

type Place = Omit<ReturnType<typeof pickLocation>, 'street_address'>;

/** Without coordinates, the server uses the town's centre, or the yard when it is in that town. */
function toPlace({ country, region, name, postcode }: Locality): Place {
  return { country, region, locality: name, postcode, ...NO_POSITION };
}

/** Without a connection the place has no name, and the server names it on sync. */
async function resolvePlace(coordinates: Coordinates): Promise<Place> {
  const unnamedPlace = { ...NO_PLACE, ...coordinates };
  if (!onlineManager.isOnline()) return unnamedPlace;
  return fetchNearestLocality(coordinates).then(
    (locality) =>
      locality ? { ...toPlace(locality), ...coordinates } : { ...unnamedPlace, country: 'other' },
    () => unnamedPlace,
  );
}

function describePlace({ locality, region, postcode, lat }: Place): string {
  if (locality) return `${locality}, ${region} ${postcode}`.trim();
  return lat === null ? '' : 'Your current location';
}

export function LocationFields({ dealer }: { dealer: Profile['dealer'] }) {
  const { location } = useDeviceServices();
  const { openSettings } = useHandOffs();
  const isOnline = useIsOnline();
  const { values, setValues } = useFormikContext<ListingFormValues>();
  const isAtYard = dealer && LOCATION_FIELDS.every((name) => values[name] === dealer[name]);
  const privacyHint = dealer ? undefined : 'Buyers see the town only, never your address.';

  const setPlace = (place: Place) =>
    void setValues((current) => {
      const isLeavingYard =
        current.street_address === dealer?.street_address && place.locality !== dealer.locality;
      return { ...current, ...place, street_address: isLeavingYard ? '' : current.street_address };
    });

  const positioning = useMutation({
    async mutationFn() {
      const result = await location.requestPosition();
      if (result.status === 'granted') setPlace(await resolvePlace(result.coordinates));
      return result.status;
    },
  });

  return (
    <>
      {values.country === 'other' ? (
        <>
          <OverseasLocalityFields />
          <TextButton
            inline
            label="It’s in Australia or New Zealand"
            onPress={() => setPlace({ ...NO_PLACE, ...NO_POSITION })}
          />
        </>
      ) : (
        <FormField<string> name="locality">
          {({ error }) => (
            <LocalityPicker
              label="Suburb or town"
              valueText={describePlace(values)}
              hint={isOnline || describePlace(values) ? privacyHint : OFFLINE_HINT}
              error={error}
              onSelect={(locality) => setPlace(toPlace(locality))}
            />
          )}
        </FormField>
      )}
      {dealer && <StreetAddressField hint={isAtYard ? 'This is your yard.' : undefined} />}
      <Button
        compact
        variant="secondary"
        icon="navigate-outline"
        label="Use current location"
        busy={positioning.isPending}
        onPress={() => positioning.mutate()}
      />
      {positioning.data && positioning.data !== 'granted' && (
        <Banner
          tone="warning"
          message={POSITION_FAILURE_MESSAGES[positioning.data]}
          action={
            positioning.data === 'denied' ? { label: 'Settings', onPress: openSettings } : undefined
          }
        />
      )}
      {dealer && !isAtYard && (
        <Button
          compact
          variant="secondary"
          icon="business-outline"
          label="Use my yard"
          onPress={() => void setValues({ ...values, ...pickLocation(dealer) })}
        />
      )}
    </>
  );
}
