import { screen } from '@testing-library/react-native';

import { useOutboxStore } from '../services/outbox/outbox';
import { useSessionStore } from '../store/session';

/** Unmounts the app and forgets its session and outbox, leaving only what they stored. */
export function killApp(): void {
  screen.unmount();
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  useOutboxStore.setState(useOutboxStore.getInitialState(), true);
}
