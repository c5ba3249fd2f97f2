import { TextField } from '../ui/form/fields';

export function StreetAddressField({ hint }: { hint?: string }) {
  return (
    <TextField
      optional
      name="street_address"
      label="Street address"
      hint={hint}
      autoComplete="street-address"
      autoCapitalize="words"
      maxLength={120}
    />
  );
}

/** Typed, because the locality table covers only Australia and New Zealand. */
export function OverseasLocalityFields() {
  return (
    <>
      <TextField name="locality" label="Town or city" autoCapitalize="words" maxLength={80} />
      <TextField name="region" label="Region and country" autoCapitalize="words" maxLength={60} />
    </>
  );
}
