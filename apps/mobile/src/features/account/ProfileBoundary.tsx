import type { ReactNode } from 'react';

import { type Profile, useProfile } from './queries';
import { SignInGate } from './SignInGate';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useIsSignedIn } from '../../store/session';

type ProfileBoundaryProps = { title: string; children: (profile: Profile) => ReactNode };

/** Stands in for a screen that needs the profile while signed out, loading or failed. */
export function ProfileBoundary({ title, children }: ProfileBoundaryProps) {
  const query = useProfile();
  const isSignedIn = useIsSignedIn();
  if (isSignedIn && query.data) return children(query.data);

  return (
    <Screen title={title}>
      <SignInGate
        icon="person-outline"
        title="Sign in to continue"
        message="This page belongs to your Haulyard account."
      >
        <QueryFallback query={query} />
      </SignInGate>
    </Screen>
  );
}
