import { StyleSheet } from 'react-native';

import { AlertSwitches } from './AlertSwitches';
import type { SavedSearch } from './queries';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Divider } from '../../components/ui/Section';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { formatCount } from '../../formatting/numbers';
import { joinDetails } from '../../formatting/text';
import { sizes, spacing } from '../../theme/theme';

type SavedSearchCardProps = {
  search: SavedSearch;
  isWaitingToSync: boolean;
  onOpen: () => void;
  onEdit: () => void;
};

export function SavedSearchCard({ search, isWaitingToSync, onOpen, onEdit }: SavedSearchCardProps) {
  const summary = joinDetails(search.filter_labels) || 'Everything for sale';
  const hasNewMatches = search.new_match_count > 0;
  const matchLabel = hasNewMatches
    ? formatCount(search.new_match_count, 'new match', 'new matches')
    : 'No new matches';

  return (
    <Card testID="saved-search" style={styles.card}>
      <Row align="flex-start">
        <Touchable
          aria-label={`${search.name}, ${matchLabel}, ${summary}`}
          accessibilityHint="Opens the results"
          onPress={onOpen}
          style={styles.summary}
        >
          <Stack gap="xs">
            <Text variant="subheading">{search.name}</Text>
            <Text variant="caption" color="secondary" numberOfLines={3}>
              {summary}
            </Text>
          </Stack>
          <Row wrap>
            <Badge label={matchLabel} tone={hasNewMatches ? 'accent' : 'neutral'} />
            {isWaitingToSync && <Badge label="Waiting to sync" tone="warning" />}
            <Text variant="captionStrong" color="link">
              See results
            </Text>
          </Row>
        </Touchable>
        <IconButton
          icon="create-outline"
          color="secondary"
          label={`Rename or delete ${search.name}`}
          onPress={onEdit}
          style={styles.editButton}
        />
      </Row>
      <Divider />
      <AlertSwitches search={search} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  summary: { flex: 1, minHeight: sizes.touchTarget, gap: spacing.sm },
  editButton: { marginTop: -spacing.md, marginRight: -spacing.md },
});
