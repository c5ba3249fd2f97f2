import { useOwnRequests } from './buyerQueries';
import { RequestCard } from './RequestCard';
import { describeStatus } from './requestText';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../formatting/numbers';
import type { DrawerScreenProps } from '../../navigation/routes';
import { useIsSignedIn } from '../../store/session';
import { SignInGate } from '../account/SignInGate';

export function WantToBuyScreen({ navigation }: DrawerScreenProps<'WantToBuy'>) {
  const isSignedIn = useIsSignedIn();
  const query = useOwnRequests();
  // The empty list has its own button.
  const hasRequests = isSignedIn && Boolean(query.data?.pages[0]?.count);
  const openForm = () => navigation.navigate('WantToBuyForm');

  return (
    <Screen
      scroll={!isSignedIn}
      title="Want to buy"
      actions={
        hasRequests && (
          <IconButton variant="primary" icon="add" label="New request" onPress={openForm} />
        )
      }
    >
      <SignInGate
        icon="megaphone-outline"
        title="Let dealers come to you"
        message="Sign in to post what you’re after, for free. Dealers respond with their stock."
      >
        <PagedList
          query={query}
          subject="requests"
          renderItem={(request) => (
            <RequestCard
              request={request}
              onPress={() => navigation.navigate('WantToBuyDetail', { requestId: request.id })}
            >
              {request.response_count > 0 ? (
                <Badge
                  tone={request.status === 'open' ? 'accent' : 'neutral'}
                  icon="chatbubble-outline"
                  label={formatCount(request.response_count, 'response')}
                />
              ) : (
                <Badge label="No responses" />
              )}
              <Text variant="caption" color="secondary">
                {describeStatus(request)}
              </Text>
            </RequestCard>
          )}
          empty={
            <StatusMessage
              icon="megaphone-outline"
              title="No requests yet"
              message="Tell dealers what you’re after, and they’ll respond with their stock. It’s free."
              action={{ label: 'Post a request', onPress: openForm }}
            />
          }
        />
      </SignInGate>
    </Screen>
  );
}
