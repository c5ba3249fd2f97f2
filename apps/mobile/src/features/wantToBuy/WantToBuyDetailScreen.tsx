import { useCloseRequest, useOwnRequest } from './buyerQueries';
import { DealerResponseCard } from './DealerResponseCard';
import { RequestHero, RequestSkeleton } from './RequestHero';
import { useConfirmation } from '../../components/ui/Confirmation';
import { QueryList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { TextButton } from '../../components/ui/TextButton';
import { useErrorToast } from '../../components/ui/useErrorToast';
import { formatDate } from '../../formatting/dates';
import { formatCount } from '../../formatting/numbers';
import type { StackScreenProps } from '../../navigation/routes';
import { useIsSignedIn } from '../../store/session';
import { SignInGate } from '../account/SignInGate';

export function WantToBuyDetailScreen({ navigation, route }: StackScreenProps<'WantToBuyDetail'>) {
  const { requestId } = route.params;
  const isSignedIn = useIsSignedIn();
  const query = useOwnRequest(requestId);
  const request = query.data;
  const isOpen = request?.status === 'open';

  return (
    <Screen
      scroll={!isSignedIn}
      title="Your request"
      subtitle={request && `Posted ${formatDate(request.created_at)}`}
      actions={isOpen && <CloseRequestButton requestId={requestId} />}
    >
      <SignInGate
        icon="megaphone-outline"
        title="See what dealers sent"
        message="Sign in to open your request and its responses."
      >
        <QueryList
          query={query}
          items={request?.responses ?? []}
          getKey={(response) => response.id}
          subject="responses"
          skeleton={<RequestSkeleton />}
          header={
            request && (
              <>
                <RequestHero request={request} />
                {request.response_count > 0 && (
                  <Section title={formatCount(request.response_count, 'response')} />
                )}
              </>
            )
          }
          renderItem={(response) => <DealerResponseCard response={response} />}
          empty={
            isOpen ? (
              <StatusMessage
                icon="hourglass-outline"
                title="No responses yet"
                message="Dealers can see your request. We’ll let you know when one responds."
                action={{
                  label: 'Search listings',
                  onPress: () =>
                    navigation.navigate('Results', {
                      q: request.title,
                      category: [request.category],
                    }),
                }}
              />
            ) : (
              <StatusMessage
                icon="megaphone-outline"
                tone="neutral"
                title="No responses"
                message="Dealers no longer see this request."
                action={{
                  label: 'Post a new request',
                  onPress: () => navigation.replace('WantToBuyForm'),
                }}
              />
            )
          }
        />
      </SignInGate>
    </Screen>
  );
}

function CloseRequestButton({ requestId }: { requestId: string }) {
  const closeRequest = useCloseRequest(requestId);
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();

  const confirmAndClose = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Close this request?',
      message: 'Dealers will stop seeing it. You keep the responses you have.',
      confirmLabel: 'Close it',
      cancelLabel: 'Keep it open',
      destructive: true,
    });
    if (!isConfirmed) return;
    closeRequest.mutate(undefined, { onError: showError });
  };

  return (
    <TextButton label="Close request" disabled={closeRequest.isPending} onPress={confirmAndClose} />
  );
}
