import { enqueueSavedSearchChange, type SavedSearch } from './queries';
import { Stack } from '../../components/ui/Stack';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useRequestPushPermission } from '../notifications/pushRegistration';

export function AlertSwitches({ search }: { search: SavedSearch }) {
  const requestPushPermission = useRequestPushPermission();
  const setInstantPush = (isOn: boolean) => {
    void enqueueSavedSearchChange(search, { instant_push: isOn });
    if (isOn) requestPushPermission();
  };

  return (
    <Stack gap="xs">
      <SwitchRow
        label="Instant push"
        description="As soon as it’s listed, at most hourly"
        value={search.instant_push}
        onChange={setInstantPush}
      />
      <SwitchRow
        label="Weekly digest"
        description="By email on Monday morning"
        value={search.weekly_digest}
        onChange={(isOn) => void enqueueSavedSearchChange(search, { weekly_digest: isOn })}
      />
    </Stack>
  );
}
