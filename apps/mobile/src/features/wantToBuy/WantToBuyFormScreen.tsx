import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCreateRequest } from './buyerQueries';
import { BudgetAndRegionFields, NotesField, ProductFields } from './RequestFields';
import { buildRequestBody, createInitialValues, createValidationSchema } from './requestForm';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { useForm } from '../../components/ui/form/useForm';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { type Catalog, useCatalog } from '../../services/catalog';
import { useAccountId, useIsSessionExpired } from '../../store/session';
import { SignInButton, SignInGate } from '../account/SignInGate';

const HEADER = {
  title: 'New request',
  subtitle: 'Free, and open for 60 days',
  leading: 'close',
} as const;

export function WantToBuyFormScreen() {
  const catalogQuery = useCatalog();
  // An expired session keeps its account, so the form keeps its text while the user signs in again.
  const accountId = useAccountId();
  if (accountId && catalogQuery.data)
    return <RequestForm key={accountId} catalog={catalogQuery.data} />;
  return (
    <Screen {...HEADER}>
      <SignInGate
        icon="megaphone-outline"
        title="Let dealers come to you"
        message="Sign in to post what you’re after."
      >
        <QueryFallback query={catalogQuery} />
      </SignInGate>
    </Screen>
  );
}

function RequestForm({ catalog }: { catalog: Catalog }) {
  const navigation = useNavigation();
  const createRequest = useCreateRequest();
  const isSessionExpired = useIsSessionExpired();
  // One id for every attempt, so that a retry after a lost response creates nothing new.
  const [requestId] = useState(randomUUID);

  const form = useForm({
    initialValues: createInitialValues(),
    validationSchema: createValidationSchema(catalog.limits),
    async onSubmit(values) {
      await createRequest.mutateAsync(buildRequestBody(requestId, values));
      navigation.dispatch(StackActions.replace('WantToBuyDetail', { requestId }));
    },
  });

  return (
    <FormScreen form={form} submitLabel="Post request" {...HEADER}>
      {isSessionExpired && <SignInButton compact variant="accentOutline" />}
      <ProductFields catalog={catalog} />
      <BudgetAndRegionFields catalog={catalog} />
      <NotesField />
    </FormScreen>
  );
}
