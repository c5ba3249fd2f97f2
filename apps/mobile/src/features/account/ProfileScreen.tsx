import { useNavigation } from '@react-navigation/native';

import { getDisplayName, ROLE_NAMES } from './profileLabels';
import { type Profile, PROFILE_RESOURCE_KEY, useProfile } from './queries';
import { SignInGate } from './SignInGate';
import { useSignOut } from './useSignOut';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { HeroCard } from '../../components/ui/Card';
import { formatPhoneInput } from '../../components/ui/form/phoneMask';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Skeleton, SkeletonGroup } from '../../components/ui/Skeleton';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { joinDetails } from '../../formatting/text';
import { useOutboxEntries } from '../../services/outbox/outbox';
import { OutboxRefusals } from '../../services/outbox/OutboxRefusals';
import { useAccountId, useIsSignedIn } from '../../store/session';
import { radii } from '../../theme/theme';

export function ProfileScreen() {
  const navigation = useNavigation();
  const query = useProfile();
  const signOut = useSignOut();
  const isSignedIn = useIsSignedIn();
  const hasAccountData = useAccountId() !== null;

  return (
    <Screen title="Profile" onRefresh={isSignedIn ? query.refetch : undefined}>
      <SignInGate
        icon="person-outline"
        title="Your free account"
        message="Keep a watch list on all your devices, get alerts and sell your own gear."
      >
        <OutboxRefusals />
        <QueryView query={query} subject="your profile" skeleton={<ProfileSkeleton />}>
          {(profile) => (
            <>
              <ProfileSummary profile={profile} />
              <AccountRows profile={profile} />
            </>
          )}
        </QueryView>
      </SignInGate>
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          title="Privacy and data credits"
          onPress={() => navigation.navigate('Privacy')}
        />
        {hasAccountData && (
          <ListRow icon="log-out-outline" title="Sign out" trailing={null} onPress={signOut} />
        )}
        {isSignedIn && (
          <ListRow
            destructive
            icon="trash-outline"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </RowGroup>
    </Screen>
  );
}

function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={110} radius={radii.card} />
      <Skeleton width="20%" />
      <Skeleton height={230} radius={radii.card} />
    </SkeletonGroup>
  );
}

function ProfileSummary({ profile }: { profile: Profile }) {
  const name = getDisplayName(profile);
  const isWaitingToSync = useOutboxEntries(PROFILE_RESOURCE_KEY).some(({ refusal }) => !refusal);

  return (
    <HeroCard>
      <Row gap="lg">
        <Avatar shape="round" size={60} name={name} imageUrl={profile.dealer?.logo_url} />
        <Stack fill gap="xs">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          {name !== profile.email && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {profile.email}
            </Text>
          )}
          <Row wrap>
            <Badge tone="accent" label={ROLE_NAMES[profile.role]} />
            {profile.dealer?.is_verified && (
              <Badge tone="info" icon="shield-checkmark" label="Verified" />
            )}
            {isWaitingToSync && <Badge tone="warning" label="Waiting to sync" />}
          </Row>
        </Stack>
      </Row>
    </HeroCard>
  );
}

function AccountRows({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const { name, phone, dealer } = profile;

  return (
    <Section variant="label" title="Account">
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="Your details"
          subtitle={joinDetails([name, formatPhoneInput(phone)]) || 'Add your name and phone'}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="business-outline"
          title={dealer ? 'Dealer profile' : 'Become a dealer'}
          subtitle={
            dealer ? `${dealer.locality}, ${dealer.region}` : 'Sell under your business name'
          }
          onPress={() => navigation.navigate('DealerProfile')}
        />
        <ListRow
          icon="notifications-outline"
          title="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="ban-outline"
          title="Blocked sellers"
          onPress={() => navigation.navigate('BlockedSellers')}
        />
      </RowGroup>
    </Section>
  );
}
