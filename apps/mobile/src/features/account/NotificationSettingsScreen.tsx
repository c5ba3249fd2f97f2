import { ProfileBoundary } from './ProfileBoundary';
import { enqueueProfileChanges } from './queries';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { PushPermissionNote } from '../notifications/PushPermissionNote';

const TITLE = 'Notification settings';

const SETTINGS = [
  {
    field: 'notify_price_drops',
    label: 'Price drops',
    description: 'A listing on your watch list gets cheaper',
  },
  {
    field: 'notify_enquiries',
    label: 'Enquiries',
    description: 'A buyer asks about one of your listings',
  },
  {
    field: 'notify_dealer_responses',
    label: 'Dealer responses',
    description: 'A dealer answers your want-to-buy request',
  },
] as const;

export function NotificationSettingsScreen() {
  return (
    <ProfileBoundary title={TITLE}>
      {(profile) => (
        <Screen title={TITLE}>
          <PushPermissionNote />
          <Section variant="label" title="Tell me about">
            <Card>
              {SETTINGS.map(({ field, ...rowProps }) => (
                <SwitchRow
                  key={field}
                  value={profile[field]}
                  onChange={(isOn) => void enqueueProfileChanges({ [field]: isOn })}
                  {...rowProps}
                />
              ))}
            </Card>
          </Section>
          <Text variant="caption" color="secondary">
            Each saved search has its own switches in Alerts. We always tell you about your orders.
          </Text>
        </Screen>
      )}
    </ProfileBoundary>
  );
}
