import { Card } from '../../../components/ui/Card';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { formatCount, formatNumber } from '../../../formatting/numbers';
import { type StockImport, useRetryPhotos } from '../queries';

export function PhotoProgress({ stockImport }: { stockImport: StockImport }) {
  const retry = useRetryPhotos(stockImport.id);
  const { pending_count, attached_count, failed_count, failures } = stockImport.photos;
  const totalCount = pending_count + attached_count + failed_count;
  if (totalCount === 0) return null;

  const canRetry = failed_count > 0 && pending_count === 0 && !retry.isPending;
  return (
    <Section
      title="Photos"
      action={canRetry ? { label: 'Try again', onPress: () => retry.mutate() } : undefined}
    >
      <Card>
        <Text variant="bodyStrong">
          {formatNumber(attached_count)} of {formatCount(totalCount, 'photo')} added
        </Text>
        {pending_count > 0 && (
          <>
            <ProgressBar label="Photo progress" progress={1 - pending_count / totalCount} />
            <Text variant="caption" color="secondary">
              We’re fetching the rest in the background.
            </Text>
          </>
        )}
        {failed_count > 0 && (
          <Text variant="caption" color="error">
            {formatCount(failed_count, 'link')} didn’t work.
          </Text>
        )}
      </Card>
      {failures.length > 0 && (
        <RowGroup>
          {failures.map(({ id, title, url, failure_message }) => (
            <ListRow key={id} title={title} subtitle={`${failure_message}\n${url}`} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
