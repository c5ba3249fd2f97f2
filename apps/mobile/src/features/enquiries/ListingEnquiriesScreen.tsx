import { useEffect, useMemo, useState } from 'react';

import { EnquiriesGate } from './EnquiriesScreen';
import { useListingEnquiries, useMarkEnquiriesRead } from './queries';
import { ListingRow } from '../../components/listing/ListingRow';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { formatPhoneInput } from '../../components/ui/form/phoneMask';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Row, Stack } from '../../components/ui/Stack';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { useIsTextLarge } from '../../components/ui/textScale';
import { formatAge } from '../../formatting/dates';
import { formatCount } from '../../formatting/numbers';
import type { StackScreenProps } from '../../navigation/routes';
import type { Schema } from '../../services/api/types';
import { useHandOffs } from '../../services/device/handOffs';
import { flattenPages } from '../../services/query/pagination';
import { useIsSignedIn } from '../../store/session';
import { useListing } from '../listingDetail/queries';

type Enquiry = Schema<'Enquiry'>;
type EnquiryCardProps = { enquiry: Enquiry; isNew: boolean; replySubject: string };

function EnquiryCard({ enquiry, isNew, replySubject }: EnquiryCardProps) {
  const { callPhone, composeEmail } = useHandOffs();
  const isTextLarge = useIsTextLarge();
  const { name, contact } = enquiry;
  const isEmail = contact.includes('@');
  return (
    <Card>
      <Row gap="md">
        {!isTextLarge && <Avatar name={name} />}
        <Stack fill gap="none">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="secondary" selectable>
            {isEmail ? contact : formatPhoneInput(contact)}
          </Text>
        </Stack>
        <Stack>{isNew && <Badge tone="accent" label="New" />}</Stack>
      </Row>
      <Text selectable>{enquiry.message}</Text>
      <Row wrap justify="space-between">
        <Text variant="caption" color="secondary">
          {formatAge(enquiry.created_at)}
        </Text>
        <Button
          compact
          variant="accentOutline"
          icon={isEmail ? 'mail-outline' : 'call-outline'}
          label={isEmail ? 'Reply by email' : 'Call back'}
          onPress={() => void (isEmail ? composeEmail(contact, replySubject) : callPhone(contact))}
        />
      </Row>
    </Card>
  );
}

/** Marks the loaded enquiries read, and returns the ids of those that were unread in this visit. */
function useReadReceipts(enquiries: Enquiry[]): string[] {
  const { mutate: markRead } = useMarkEnquiriesRead();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unreadIds = useMemo(
    () => enquiries.filter((enquiry) => !enquiry.read).map((enquiry) => enquiry.id),
    [enquiries],
  );
  if (unreadIds.some((id) => !newIds.includes(id))) setNewIds([...newIds, ...unreadIds]);

  useEffect(() => {
    if (unreadIds.length > 0) markRead(unreadIds);
  }, [markRead, unreadIds]);
  return newIds;
}

export function ListingEnquiriesScreen({
  navigation,
  route,
}: StackScreenProps<'ListingEnquiries'>) {
  const query = useListingEnquiries(route.params.listingId);
  const { data: listing } = useListing(route.params.listingId);
  const newIds = useReadReceipts(useMemo(() => flattenPages(query.data), [query.data]));
  const count = query.data?.pages[0]?.count;
  const isSignedIn = useIsSignedIn();

  return (
    <Screen
      scroll={!isSignedIn}
      title={count ? formatCount(count, 'enquiry', 'enquiries') : 'Enquiries'}
    >
      <EnquiriesGate>
        <PagedList
          query={query}
          subject="enquiries"
          extraData={newIds}
          header={listing && <ListingRow listing={listing} />}
          renderItem={(enquiry) => (
            <EnquiryCard
              enquiry={enquiry}
              isNew={newIds.includes(enquiry.id)}
              replySubject={`Your enquiry about the ${listing?.title ?? 'listing'}`}
            />
          )}
          empty={
            <StatusMessage
              icon="mail-outline"
              title="No enquiries about this listing"
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          }
        />
      </EnquiriesGate>
    </Screen>
  );
}
