import type { FilterProps } from './types';
import { FieldFrame } from '../../../components/ui/FieldFrame';
import { NumberInput } from '../../../components/ui/NumberInput';
import { Section } from '../../../components/ui/Section';
import { Select } from '../../../components/ui/Select';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { getCurrencySymbol } from '../../../formatting/prices';
import {
  findRangeError,
  getBound,
  getPriceCurrency,
  type Range,
  RANGES,
  setBound,
} from '../ranges';

const OLDEST_YEAR = 1950;
const NEWEST_YEAR = new Date().getFullYear() + 1;
const YEAR_OPTIONS = Array.from({ length: NEWEST_YEAR - OLDEST_YEAR + 1 }, (_, index) => ({
  value: NEWEST_YEAR - index,
  label: String(NEWEST_YEAR - index),
}));

/** A minimum and a maximum: two lists for the year, and two inputs otherwise. */
export function RangeFilter({
  range,
  title = range.label,
  params,
  onChange,
}: FilterProps & { range: Range; title?: string }) {
  const renderBound = (name: Range['minName'], side: 'min' | 'max') => {
    const boundProps = {
      fill: true,
      hideLabel: true,
      label: `${range.label}, ${side === 'min' ? 'minimum' : 'maximum'}`,
      value: getBound(params, name),
      onChange: (bound: number | null) => onChange(setBound(params, name, bound)),
    };
    if (range === RANGES.year)
      return <Select {...boundProps} options={YEAR_OPTIONS} clearLabel="Any" />;
    const prefix = range === RANGES.price ? getCurrencySymbol(getPriceCurrency(params)) : undefined;
    return (
      <NumberInput {...boundProps} placeholder={`No ${side}`} prefix={prefix} suffix={range.unit} />
    );
  };

  return (
    <Section variant="label" title={title}>
      <FieldFrame hideLabel label={range.label} error={findRangeError(params, range)}>
        <Row>
          {renderBound(range.minName, 'min')}
          <Text variant="caption" color="secondary">
            to
          </Text>
          {renderBound(range.maxName, 'max')}
        </Row>
      </FieldFrame>
    </Section>
  );
}
