import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { object, string } from 'yup';

import { useFeedRequest, useSendResponse } from './dealerQueries';
import { OfferPicker, type RankedListing } from './OfferPicker';
import { RequestHero, RequestSkeleton } from './RequestHero';
import type { RequestSummary } from './requestText';
import { Banner } from '../../components/ui/Banner';
import { TextField } from '../../components/ui/form/fields';
import { FormField } from '../../components/ui/form/FormField';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { useForm } from '../../components/ui/form/useForm';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../components/ui/Toast';
import type { StackScreenProps } from '../../navigation/routes';
import { SignInGate } from '../account/SignInGate';

const TITLE = 'Respond to buyer';
const NOTE_MAX_LENGTH = 1000;

const validationSchema = object({
  note: string()
    .trim()
    .when('listing', ([listing], note) =>
      listing ? note : note.required('Choose a listing or write a note'),
    ),
});

export function BuyerRequestScreen({ route }: StackScreenProps<'BuyerRequest'>) {
  const query = useFeedRequest(route.params.requestId);
  if (query.data?.status === 'open') return <ResponseForm request={query.data} />;
  return (
    <Screen title={TITLE}>
      <SignInGate
        icon="people-outline"
        title="Sign in to respond"
        message="Only dealers can see buyers’ requests."
      >
        <QueryView query={query} subject="this request" skeleton={<RequestSkeleton />}>
          {(request) => (
            <>
              <Banner message="This request is no longer open." />
              <RequestHero request={request} />
            </>
          )}
        </QueryView>
      </SignInGate>
    </Screen>
  );
}

function ResponseForm({ request }: { request: RequestSummary }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const sendResponse = useSendResponse(request.id);
  // One id for every attempt, so that a retry after a lost response creates nothing new.
  const [responseId] = useState(randomUUID);

  const form = useForm<{ listing: RankedListing | null; note: string }>({
    initialValues: { listing: null, note: '' },
    validationSchema,
    apiFieldNames: { listing_id: 'listing' },
    async onSubmit({ listing, note }) {
      await sendResponse.mutateAsync({ id: responseId, listing_id: listing?.id ?? null, note });
      showToast({ message: 'Response sent to the buyer' });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={TITLE} submitLabel="Send response">
      <RequestHero request={request} />
      <FormField<RankedListing | null> name="listing">
        {({ value, error, setValue }) => (
          <OfferPicker requestId={request.id} value={value} error={error} onChange={setValue} />
        )}
      </FormField>
      <TextField
        multiline
        name="note"
        label="Note to the buyer"
        placeholder="Why it suits, and when they can see it"
        hint="The buyer gets your business name and phone number."
        maxLength={NOTE_MAX_LENGTH}
      />
    </FormScreen>
  );
}
