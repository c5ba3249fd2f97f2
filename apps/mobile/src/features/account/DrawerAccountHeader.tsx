import { StyleSheet } from 'react-native';

import { getDisplayName, ROLE_NAMES } from './profileLabels';
import { useProfile } from './queries';
import { SignInButton } from './SignInGate';
import { Avatar } from '../../components/ui/Avatar';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useIsSignedIn } from '../../store/session';
import { spacing } from '../../theme/theme';

export function DrawerAccountHeader({ onOpenProfile }: { onOpenProfile: () => void }) {
  const { data: profile } = useProfile();
  if (!useIsSignedIn()) return <SignInButton compact variant="accentOutline" />;
  const name = profile ? getDisplayName(profile) : 'Your account';

  return (
    <Touchable aria-label={`${name}, open your account`} onPress={onOpenProfile} style={styles.row}>
      <Avatar shape="round" name={profile ? name : ''} imageUrl={profile?.dealer?.logo_url} />
      <Stack fill gap="none">
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        {profile && (
          <Text variant="captionStrong" color="link">
            {ROLE_NAMES[profile.role]}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
