import { openDrawerScreen } from './navigationRef';
import { Screen } from '../components/ui/Screen';
import { StatusMessage } from '../components/ui/StatusMessage';

export function NotFoundScreen() {
  return (
    <Screen>
      <StatusMessage
        icon="trail-sign-outline"
        title="We couldn’t find that page"
        message="The link may be out of date, or part of it may be missing."
        action={{ label: 'Go to Home', onPress: () => openDrawerScreen('Home') }}
      />
    </Screen>
  );
}
