import { StyleSheet } from 'react-native';

import type { FilterProps } from './types';
import { Button } from '../../../components/ui/Button';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Section } from '../../../components/ui/Section';
import { formatKilometres } from '../../../formatting/numbers';
import { useCatalog } from '../../../services/catalog';
import { useSearchOrigin } from '../../../store/searchOrigin';
import { useOriginPrompt } from '../../location/useOriginPrompt';
import {
  BOX_FILTER_NAMES,
  getSearchPosition,
  omitParams,
  PLACE_PARAM_NAMES,
  updateParams,
} from '../searchParams';

export function DistanceFilter({ params, onChange }: FilterProps) {
  const radiusChoicesKm = useCatalog().data?.radius_choices_km ?? [];
  const position = getSearchPosition(params, useSearchOrigin());
  const originPrompt = useOriginPrompt(() => onChange(omitParams(params, PLACE_PARAM_NAMES)));

  // A typed search such as "within 75 km" may have set a radius that is not a choice.
  const radiiKm = [...new Set([...radiusChoicesKm, params.radius_km])].filter(
    (radiusKm) => radiusKm !== undefined,
  );
  const renderChip = (radiusKm: number | undefined) => (
    <Chip
      key={radiusKm ?? 'any'}
      role="radio"
      style={styles.chip}
      label={radiusKm ? formatKilometres(radiusKm) : 'Any distance'}
      selected={radiusKm === params.radius_km}
      onPress={() =>
        onChange(updateParams(omitParams(params, BOX_FILTER_NAMES), { radius_km: radiusKm }))
      }
    />
  );

  return (
    <Section
      variant="label"
      title={position?.label ? `Distance from ${position.label}` : 'Distance'}
      action={position ? { label: 'Change', onPress: originPrompt.openSheet } : undefined}
    >
      {position ? (
        <ChipGroup>{[...radiiKm, undefined].map(renderChip)}</ChipGroup>
      ) : (
        <Button
          compact
          variant="secondary"
          icon="navigate-outline"
          label="Near you"
          busy={originPrompt.isLocating}
          onPress={originPrompt.locateDevice}
        />
      )}
      {originPrompt.sheet}
    </Section>
  );
}

// Three columns, or fewer with large text.
const styles = StyleSheet.create({ chip: { flexGrow: 1, minWidth: '30%' } });
