import { StyleSheet } from 'react-native';

import { AlertSwitches } from './AlertSwitches';
import type { SavedSearch } from './queries';
import { DrawingTile } from '../../components/art/DrawingTile';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Divider } from '../../components/ui/Section';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { formatCount } from '../../formatting/numbers';
import { joinDetails } from '../../formatting/text';
import { spacing } from '../../theme/theme';

type SavedSearchCardProps = {
  search: SavedSearch;
  isWaitingToSync: boolean;
  onOpen: () => void;
  onEdit: () => void;
};

export function SavedSearchCard({ search, isWaitingToSync, onOpen, onEdit }: SavedSearchCardProps) {
  const { category, subcategory } = search.filters;
  const summary = joinDetails(search.filter_labels) || 'Everything for sale';
  const hasNewMatches = search.new_match_count > 0;
  const matchLabel = hasNewMatches
    ? formatCount(search.new_match_count, 'new match', 'new matches')
    : 'No new matches';

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${search.name}, ${matchLabel}, ${summary}`}
        accessibilityHint="Opens the results"
        onPress={onOpen}
        style={styles.summary}
      >
        <Row gap="md" align="flex-start">
          <DrawingTile category={category?.[0] ?? 'trucks'} subcategory={subcategory?.[0]} />
          <Stack fill gap="xs">
            <Text variant="subheading" style={styles.name}>
              {search.name}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={4}>
              {summary}
            </Text>
          </Stack>
        </Row>
        <Row wrap>
          <Badge label={matchLabel} tone={hasNewMatches ? 'accent' : 'neutral'} />
          {isWaitingToSync && <Badge label="Waiting to sync" tone="warning" />}
          <Text variant="captionStrong" color="link" style={styles.resultsLink}>
            See results
          </Text>
        </Row>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="secondary"
        label={`Rename or delete ${search.name}`}
        onPress={onEdit}
        style={styles.editButton}
      />
      <Divider />
      <AlertSwitches search={search} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  summary: { gap: spacing.md, paddingBottom: spacing.sm },
  name: { paddingRight: spacing.xxl },
  resultsLink: { marginLeft: 'auto' },
  editButton: { position: 'absolute', top: spacing.xs, right: 0 },
});
