import { enqueueSavedSearchChange, type SavedSearch } from './queries';
import { Stack } from '../../components/ui/Stack';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useRequestPushPermission } from '../notifications/pushRegistration';

type AlertSwitchesProps = { search: SavedSearch; showDescriptions?: boolean };

export function AlertSwitches({ search, showDescriptions }: AlertSwitchesProps) {
  const requestPushPermission = useRequestPushPermission();
  const setInstantPush = (isOn: boolean) => {
    void enqueueSavedSearchChange(search, { instant_push: isOn });
    if (isOn) requestPushPermission();
  };

  return (
    <Stack gap={showDescriptions ? 'sm' : 'none'}>
      <SwitchRow
        label="Instant push"
        description={showDescriptions ? 'As soon as it’s listed, at most hourly' : undefined}
        value={search.instant_push}
        onChange={setInstantPush}
      />
      <SwitchRow
        label="Weekly digest"
        description={showDescriptions ? 'By email on Monday morning' : undefined}
        value={search.weekly_digest}
        onChange={(isOn) => void enqueueSavedSearchChange(search, { weekly_digest: isOn })}
      />
    </Stack>
  );
}
