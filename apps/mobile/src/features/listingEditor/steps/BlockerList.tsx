import { StyleSheet } from 'react-native';

import type { ErrorName, listErrors } from './steps';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Divider } from '../../../components/ui/Section';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../formatting/numbers';
import { spacing, tones } from '../../../theme/theme';

/** A message such as "Enter a number" needs its field's label outside of that field. */
const FIELD_LABELS: Partial<Record<ErrorName, string>> = {
  odometer_km: 'Kilometres',
  hours: 'Hours',
  gvm_kg: 'GVM',
  gcm_kg: 'GCM',
  atm_kg: 'ATM',
  power_hp: 'Power',
  deposit_amount: 'Deposit',
};

type BlockerListProps = {
  blockers: ReturnType<typeof listErrors>;
  isLive: boolean;
  /** True once the seller has tried to publish or save. */
  wasSubmitted: boolean;
  onSelect: (name: ErrorName) => void;
};

export function BlockerList({ blockers, isLive, wasSubmitted, onSelect }: BlockerListProps) {
  const tone = wasSubmitted ? 'error' : 'warning';
  const verb = isLive ? 'save' : 'publish';
  const title = wasSubmitted
    ? `You can’t ${verb} yet`
    : `${formatCount(blockers.length, 'thing')} to do before you ${verb}`;

  return (
    <Card
      flush
      role={wasSubmitted ? 'alert' : undefined}
      style={{ borderColor: tones[tone].border }}
    >
      <Text role="heading" variant="bodyStrong" color={tone} style={styles.title}>
        {title}
      </Text>
      {blockers.map(({ name, message, step }) => (
        <Stack key={name} gap="none">
          <Divider />
          <ListRow
            leading={<Icon name="ellipse-outline" color={tone} />}
            title={message}
            value={FIELD_LABELS[name] ?? step}
            onPress={() => onSelect(name)}
          />
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
