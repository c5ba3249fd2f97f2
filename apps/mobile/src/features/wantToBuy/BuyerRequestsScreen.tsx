import { useNavigation } from '@react-navigation/native';

import { useFeedRequests, useUnansweredRequestCount } from './dealerQueries';
import { RequestCard } from './RequestCard';
import { Badge } from '../../components/ui/Badge';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { formatAge } from '../../formatting/dates';
import { formatNumber } from '../../formatting/numbers';
import { hasStatus } from '../../services/api/errors';
import { useIsSignedIn } from '../../store/session';
import { SignInGate } from '../account/SignInGate';

export function BuyerRequestsScreen() {
  const isSignedIn = useIsSignedIn();
  const unansweredCount = useUnansweredRequestCount();
  return (
    <Screen
      scroll={!isSignedIn}
      title="Buyer requests"
      subtitle={unansweredCount > 0 ? `${formatNumber(unansweredCount)} to answer` : undefined}
    >
      <SignInGate
        icon="people-outline"
        title="Meet buyers who are looking"
        message="Sign in as a dealer to see what buyers are after."
      >
        <FeedList />
      </SignInGate>
    </Screen>
  );
}

function FeedList() {
  const navigation = useNavigation();
  const query = useFeedRequests();
  const openDealerProfile = () => navigation.navigate('DealerProfile');

  if (hasStatus(query.error, 403)) {
    return (
      <StatusMessage
        icon="people-outline"
        title="For dealers"
        message="Set up a dealer profile to see what buyers are after."
        action={{ label: 'Become a dealer', onPress: openDealerProfile }}
      />
    );
  }
  return (
    <PagedList
      query={query}
      subject="requests"
      renderItem={(request) => (
        <RequestCard
          request={request}
          onPress={() => navigation.navigate('BuyerRequest', { requestId: request.id })}
        >
          {request.has_responded ? (
            <Badge tone="success" icon="checkmark" label="Responded" />
          ) : (
            <Badge tone="accent" icon="arrow-undo-outline" label="Respond" />
          )}
          <Text variant="caption" color="secondary">
            {formatAge(request.created_at)}
          </Text>
        </RequestCard>
      )}
      empty={
        <StatusMessage
          icon="people-outline"
          title="No open requests"
          message="Requests in the categories you deal in appear here as buyers post them."
          action={{ label: 'Check your categories', onPress: openDealerProfile }}
        />
      }
    />
  );
}
