import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { object, string } from 'yup';

import { RadioListField, TextField } from '../../components/ui/form/fields';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { useForm } from '../../components/ui/form/useForm';
import { Text } from '../../components/ui/Text';
import { useToast } from '../../components/ui/Toast';
import type { StackScreenProps } from '../../navigation/routes';
import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';

type Reason = Schema<'ListingReport'>['reason'];

const REASON_OPTIONS: { value: Reason; label: string }[] = [
  { value: 'scam', label: 'Looks like a scam' },
  { value: 'already_sold', label: 'Already sold' },
  { value: 'misleading', label: 'Wrong or misleading details' },
  { value: 'stolen', label: 'Stolen goods' },
  { value: 'offensive', label: 'Offensive content' },
  { value: 'other', label: 'Something else' },
];

const validationSchema = object({ reason: string().required('Choose a reason') });

export function ReportListingScreen({ navigation, route }: StackScreenProps<'ReportListing'>) {
  const showToast = useToast();
  const [reportId] = useState(randomUUID);
  const form = useForm({
    initialValues: { reason: '' as Reason, details: '' },
    validationSchema,
    async onSubmit(values) {
      await api.post('/listings/{listing_id}/reports', {
        path: { listing_id: route.params.listingId },
        body: { id: reportId, ...values },
      });
      showToast({ message: 'Thanks. We’ll look into this listing.' });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} leading="close" title="Report listing" submitLabel="Send report">
      <Text color="secondary">Reports go to our staff. The seller isn’t told who sent them.</Text>
      <RadioListField name="reason" label="What’s wrong?" options={REASON_OPTIONS} />
      <TextField optional name="details" label="Details" multiline maxLength={1000} />
    </FormScreen>
  );
}
