import type { ReactNode } from 'react';

import { type Profile, useProfile } from './queries';
import { SignInGate } from './SignInGate';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';

type ProfileBoundaryProps = { title: string; children: (profile: Profile) => ReactNode };

/** Stands in for a screen that needs the profile while signed out, loading or failed. */
export function ProfileBoundary({ title, children }: ProfileBoundaryProps) {
  const query = useProfile();
  // An expired session keeps its profile, so a form keeps its text while the user signs in again.
  if (query.data) return children(query.data);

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
