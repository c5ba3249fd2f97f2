import { useEffect, useEffectEvent } from 'react';

import {
  restoreSubmissions,
  sendWaitingSubmissions,
  type Submission,
  useHasWaitingSubmission,
} from './submissions';
import { useToast } from '../../components/ui/Toast';
import { navigationRef, openStackScreen } from '../../navigation/navigationRef';
import { calculateBackoffMs } from '../../services/backoff';
import { reportError } from '../../services/crashReports';
import { useDeviceServices } from '../../services/device/DeviceServices';
import { useIsOnline } from '../../services/query/useIsOnline';

/** Retries the stored finance applications while the app is open and online. Mount it once. */
export function useFinanceSender(): void {
  const { secureStorage } = useDeviceServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const hasWaitingSubmission = useHasWaitingSubmission();

  useEffect(() => void restoreSubmissions(secureStorage).catch(reportError), [secureStorage]);

  const announceResult = useEffectEvent((submission: Submission) => {
    // That screen shows the result itself.
    if (navigationRef.getCurrentRoute()?.name === 'Finance') return;
    const listingId = submission.request.listing_id;
    const action = { label: 'View', onPress: () => openStackScreen('Finance', { listingId }) };
    showToast(
      submission.status === 'sent'
        ? { tone: 'success', message: `Finance application ${submission.reference} sent`, action }
        : { tone: 'error', message: 'We couldn’t send your finance application', action },
    );
  });

  useEffect(() => {
    if (!isOnline || !hasWaitingSubmission) return;
    let isActive = true;
    let timer: ReturnType<typeof setTimeout>;

    const sendAndReschedule = async (attemptCount: number) => {
      try {
        for (const submission of await sendWaitingSubmissions(secureStorage)) {
          announceResult(submission);
        }
      } catch (error) {
        reportError(error);
      }
      if (!isActive) return;
      timer = setTimeout(
        () => sendAndReschedule(attemptCount + 1),
        calculateBackoffMs(attemptCount),
      );
    };
    void sendAndReschedule(1);

    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [hasWaitingSubmission, isOnline, secureStorage]);
}
