import { useState } from 'react';

import { FINANCE_TITLE, FinanceForm } from './FinanceForm';
import { convertToValues, createInitialValues } from './formValues';
import { type Submission, useSubmission } from './submissions';
import { SubmissionStatus } from './SubmissionStatus';
import { ListingRowSkeleton } from '../../components/listing/ListingRow';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { CardListSkeleton } from '../../components/ui/Skeleton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import type { StackScreenProps } from '../../navigation/routes';
import { useProfile } from '../account/queries';
import { useListing } from '../listingDetail/queries';

const skeleton = (
  <>
    <ListingRowSkeleton count={1} />
    <CardListSkeleton count={3} />
  </>
);

export function FinanceScreen({ route, navigation }: StackScreenProps<'Finance'>) {
  const { listingId } = route.params;
  const listingQuery = useListing(listingId);
  const profileQuery = useProfile();
  const submission = useSubmission(listingId);
  const [editedSubmission, setEditedSubmission] = useState<Submission>();
  const listing = listingQuery.data;

  if (submission && submission !== editedSubmission) {
    return (
      <SubmissionStatus submission={submission} onEdit={() => setEditedSubmission(submission)} />
    );
  }
  // The form reads its initial values once, so it waits for the profile's first attempt.
  const isProfileLoading = profileQuery.isLoading && !profileQuery.isFetched;
  if (!listing || isProfileLoading) {
    return (
      <Screen title={FINANCE_TITLE}>
        {listing ? skeleton : <QueryFallback query={listingQuery} skeleton={skeleton} />}
      </Screen>
    );
  }
  if (listing.status !== 'active') {
    return (
      <Screen title={FINANCE_TITLE}>
        <StatusMessage
          icon="ban-outline"
          tone="warning"
          title="No longer for sale"
          message="You can apply for finance from any listing that’s still on the market."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (submission?.status === 'refused') {
    return (
      <FinanceForm
        listing={listing}
        initialValues={convertToValues(submission.request)}
        initialErrors={submission.error.fieldErrors}
      />
    );
  }
  return (
    <FinanceForm
      listing={listing}
      initialValues={createInitialValues(listing.price, profileQuery.data)}
    />
  );
}
