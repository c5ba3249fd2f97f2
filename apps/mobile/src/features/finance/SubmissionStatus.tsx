import { useNavigation } from '@react-navigation/native';

import { FINANCE_TITLE } from './FinanceForm';
import { discardSubmission, type Submission } from './submissions';
import { Button } from '../../components/ui/Button';
import { Card, HeroCard } from '../../components/ui/Card';
import { useConfirmation } from '../../components/ui/Confirmation';
import { KeyValueRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { formatPrice } from '../../formatting/prices';
import { describeError } from '../../services/api/errors';
import { reportError } from '../../services/crashReports';
import { useDeviceServices } from '../../services/device/DeviceServices';

function SubmissionMessage({ submission }: { submission: Submission }) {
  switch (submission.status) {
    case 'sent':
      return (
        <StatusMessage
          compact
          tone="success"
          icon="checkmark-circle-outline"
          title="Application sent"
          message={`Our finance partner will be in touch. We’re emailing your reference to ${submission.request.email}.`}
        />
      );
    case 'waiting':
      return (
        <StatusMessage
          compact
          tone="warning"
          icon="cloud-upload-outline"
          title="Waiting to send"
          message="Your application is saved securely on this phone. We’ll keep trying while the app is open, so there’s no need to apply again."
        />
      );
    case 'refused':
      return (
        <StatusMessage
          compact
          tone="error"
          icon="alert-circle-outline"
          title="We couldn’t send your application"
          message={describeError(submission.error)}
        />
      );
  }
}

type SubmissionStatusProps = { submission: Submission; onEdit: () => void };

export function SubmissionStatus({ submission, onEdit }: SubmissionStatusProps) {
  const navigation = useNavigation();
  const { secureStorage } = useDeviceServices();
  const requestConfirmation = useConfirmation();
  const { request, listingTitle, currency, status } = submission;
  const isCorrectable = status === 'refused' && submission.error.status === 400;

  const confirmDiscard = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this application?',
      message: 'We’ll delete it from this phone and stop trying to send it.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    discardSubmission(secureStorage, request.listing_id).catch(reportError);
  };

  return (
    <Screen
      title={FINANCE_TITLE}
      footer={
        isCorrectable ? (
          <Button label="Fix application" onPress={onEdit} />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )
      }
    >
      <SubmissionMessage submission={submission} />
      {status === 'sent' && (
        <HeroCard>
          <Stack gap="xs" align="center">
            <Text variant="label" color="secondary">
              Your reference
            </Text>
            <Text
              selectable
              adjustsFontSizeToFit
              numberOfLines={1}
              variant="title"
              color="accentText"
            >
              {submission.reference}
            </Text>
          </Stack>
        </HeroCard>
      )}
      <Card>
        <Text variant="subheading">{listingTitle}</Text>
        <KeyValueRow label="Loan amount" value={formatPrice(request.amount, currency)} />
        <KeyValueRow label="Deposit" value={formatPrice(request.deposit, currency)} />
        <KeyValueRow label="Term" value={`${request.term_months} months`} />
      </Card>
      {status === 'sent' ? (
        <Button
          compact
          variant="secondary"
          label="Start a new application"
          onPress={() => discardSubmission(secureStorage, request.listing_id).catch(reportError)}
        />
      ) : (
        <Button
          compact
          variant="destructiveOutline"
          label="Discard application"
          onPress={confirmDiscard}
        />
      )}
    </Screen>
  );
}
