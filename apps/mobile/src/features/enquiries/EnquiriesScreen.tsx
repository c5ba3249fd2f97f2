import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEnquiryGroups, useUnreadEnquiryCount } from './queries';
import { ListingPhoto } from '../../components/listing/ListingPhoto';
import { ListingRowSkeleton } from '../../components/listing/ListingRow';
import { CountBadge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Row, Stack } from '../../components/ui/Stack';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { useIsTextLarge } from '../../components/ui/textScale';
import { formatAge } from '../../formatting/dates';
import { formatCount, formatNumber } from '../../formatting/numbers';
import { joinDetails } from '../../formatting/text';
import { openDrawerScreen } from '../../navigation/navigationRef';
import type { Schema } from '../../services/api/types';
import { useIsSignedIn } from '../../store/session';
import { radii } from '../../theme/theme';
import { SignInGate } from '../account/SignInGate';

function EnquiryGroupCard({ group }: { group: Schema<'EnquiryGroup'> }) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { listing, latest_enquiry: enquiry, unread_count: unreadCount } = group;
  const enquiryCount = formatCount(group.enquiry_count, 'enquiry', 'enquiries');
  const latestText = `${enquiry.name}: ${enquiry.message}`;
  return (
    <Card
      aria-label={`${listing.title}, ${enquiryCount}, ${unreadCount} unread. ${latestText}`}
      onPress={() => navigation.navigate('ListingEnquiries', { listingId: listing.id })}
      style={styles.card}
    >
      {!isTextLarge && <ListingPhoto listing={listing} style={styles.photo} />}
      <Stack fill gap="xs">
        <Row>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {listing.title}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
        <Text variant="caption" color={unreadCount > 0 ? 'text' : 'secondary'} numberOfLines={2}>
          {latestText}
        </Text>
        <Text variant="caption" color="secondary">
          {joinDetails([enquiryCount, formatAge(enquiry.created_at)])}
        </Text>
      </Stack>
    </Card>
  );
}

export function EnquiriesGate({ children }: { children: ReactNode }) {
  return (
    <SignInGate
      icon="mail-outline"
      title="Hear from buyers"
      message="Sign in to read the enquiries about your listings and reply in one tap."
    >
      {children}
    </SignInGate>
  );
}

export function EnquiriesScreen() {
  const { query, onViewableItemsChanged } = useEnquiryGroups();
  const unreadCount = useUnreadEnquiryCount();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen
      scroll={!isSignedIn}
      title="Enquiries"
      subtitle={unreadCount > 0 ? `${formatNumber(unreadCount)} unread` : undefined}
    >
      <EnquiriesGate>
        <PagedList
          query={query}
          onViewableItemsChanged={onViewableItemsChanged}
          subject="enquiries"
          skeleton={<ListingRowSkeleton />}
          renderItem={(group) => <EnquiryGroupCard group={group} />}
          empty={
            <StatusMessage
              icon="mail-outline"
              title="No enquiries yet"
              message="When a buyer messages you about a listing, it arrives here and by email."
              action={{ label: 'Go to my listings', onPress: () => openDrawerScreen('MyListings') }}
            />
          }
        />
      </EnquiriesGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  photo: { width: '32%', maxWidth: 124, height: 92, borderRadius: radii.photo },
  title: { flex: 1 },
});
