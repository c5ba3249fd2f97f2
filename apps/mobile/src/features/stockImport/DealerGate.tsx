import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useIsSignedIn } from '../../store/session';
import { useProfile } from '../account/queries';
import { SignInGate } from '../account/SignInGate';

const INTRODUCTION = {
  icon: 'cloud-upload-outline',
  title: 'Load your whole yard at once',
  message: 'Dealers can import and update their stock from the spreadsheet they already have.',
} as const;

/** Renders `children`, a whole screen, for a dealer. Anyone else is shown how to become one. */
export function DealerGate({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const profileQuery = useProfile();
  if (isSignedIn && profileQuery.data?.dealer) return children;

  const openDealerProfile = () => navigation.navigate('DealerProfile');
  return (
    <Screen title={title}>
      <SignInGate {...INTRODUCTION}>
        {profileQuery.data ? (
          <StatusMessage
            {...INTRODUCTION}
            action={{ label: 'Set up a dealer profile', onPress: openDealerProfile }}
          />
        ) : (
          <QueryFallback query={profileQuery} />
        )}
      </SignInGate>
    </Screen>
  );
}
