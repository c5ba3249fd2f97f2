import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatAge } from '../../formatting/dates';
import type { Schema } from '../../services/api/types';
import { colors, radii, spacing, type Tone, tones } from '../../theme/theme';

const KIND_TILES: Record<Schema<'NotificationKind'>, { icon: IconName; tone: Tone }> = {
  search_match: { icon: 'search-outline', tone: 'accent' },
  price_drop: { icon: 'trending-down-outline', tone: 'success' },
  enquiry: { icon: 'mail-outline', tone: 'info' },
  dealer_response: { icon: 'megaphone-outline', tone: 'warning' },
  order: { icon: 'receipt-outline', tone: 'success' },
  moderation: { icon: 'shield-outline', tone: 'error' },
  stock_import: { icon: 'cloud-upload-outline', tone: 'info' },
};
/** For a kind that a newer server sends. */
const FALLBACK_TILE = { icon: 'notifications-outline', tone: 'neutral' } as const;

type NotificationCardProps = { notification: Schema<'Notification'>; onPress: () => void };

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const { kind, title, body, is_read: isRead } = notification;
  const age = formatAge(notification.created_at);
  return (
    <Card
      aria-label={[!isRead && 'Unread', title, body, age].filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.card, !isRead && styles.unread]}
    >
      <Row gap="md" align="flex-start">
        <IconTile {...(KIND_TILES[kind] ?? FALLBACK_TILE)} />
        <Stack fill gap="xs">
          <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
          {body ? (
            <Text variant="caption" color={isRead ? 'secondary' : 'text'}>
              {body}
            </Text>
          ) : null}
          <Text variant="caption" color="secondary">
            {age}
          </Text>
        </Stack>
        {!isRead && <View style={styles.dot} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md + 2 },
  unread: { borderColor: tones.accent.border },
  dot: {
    width: 9,
    height: 9,
    marginTop: 7,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
