import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Spinner } from '../../components/ui/Spinner';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

type PromptCardProps = {
  icon: IconName;
  title: string;
  message: string;
  busy?: boolean;
  onPress: () => void;
};

export function PromptCard({ icon, title, message, busy, onPress }: PromptCardProps) {
  return (
    <Card aria-label={title} aria-busy={busy} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} size={44} />
      <Stack fill gap="none">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="secondary">
          {message}
        </Text>
      </Stack>
      {busy ? <Spinner /> : <Icon name="chevron-forward" size={18} color="secondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
