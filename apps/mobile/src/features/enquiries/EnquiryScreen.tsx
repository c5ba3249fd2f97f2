import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { object, string } from 'yup';

import { ListingRow } from '../../components/listing/ListingRow';
import { TextField } from '../../components/ui/form/fields';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { useForm } from '../../components/ui/form/useForm';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import type { StackScreenProps } from '../../navigation/routes';
import { api } from '../../services/api/client';
import { enqueueProfileChanges, useProfile } from '../account/queries';
import { type ListingDetail, useListing } from '../listingDetail/queries';

const TITLE = 'Message the seller';

const validationSchema = object({
  name: string().trim().required('Enter your name'),
  contact: string().trim().required('Enter a phone number or an email address'),
  message: string().trim().required('Write a message'),
});

function EnquiryForm({ listing, onSent }: { listing: ListingDetail; onSent: () => void }) {
  const { data: profile } = useProfile();
  const isProfileNameMissing = profile?.name === '';
  // One id for every attempt, so that a retry after a lost response sends one enquiry.
  const [enquiryId] = useState(randomUUID);
  const form = useForm({
    initialValues: {
      name: profile?.name ?? '',
      contact: profile?.phone || profile?.email || '',
      message: `Hi, is the ${listing.title} still available?`,
    },
    validationSchema,
    async onSubmit(values) {
      await api.post('/listings/{listing_id}/enquiries', {
        path: { listing_id: listing.id },
        body: { id: enquiryId, ...values },
      });
      if (isProfileNameMissing) void enqueueProfileChanges({ name: values.name.trim() });
      onSent();
    },
  });

  return (
    <FormScreen
      form={form}
      leading="close"
      title={TITLE}
      subtitle={listing.seller.name}
      submitLabel="Send message"
    >
      <ListingRow listing={listing} onPress={null} />
      <TextField
        name="name"
        label="Your name"
        hint={isProfileNameMissing ? 'We’ll save it to your profile.' : undefined}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={100}
      />
      <TextField
        name="contact"
        label="Phone or email"
        hint="Only this seller sees it."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
      />
      <TextField name="message" label="Message" multiline maxLength={2000} />
    </FormScreen>
  );
}

export function EnquiryScreen({ navigation, route }: StackScreenProps<'Enquiry'>) {
  const query = useListing(route.params.listingId);
  const [isSent, setIsSent] = useState(false);
  const listing = query.data;
  if (listing && !isSent) return <EnquiryForm listing={listing} onSent={() => setIsSent(true)} />;

  return (
    <Screen leading="close" title={TITLE}>
      {listing ? (
        <StatusMessage
          tone="success"
          icon="checkmark"
          title="Message sent"
          message={`${listing.seller.name} will reply by phone or email.`}
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
