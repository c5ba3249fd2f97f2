import { getActivity, useActivityStore } from './activityStore';
import { handleStepError } from './handleStepError';
import { MAX_ERROR_COUNT } from './retries';
import { getFileName, UPLOAD_STEPS, type UploadServices } from './steps';
import { getUploads, updateUpload, type Upload, useUploadStore } from './uploadStore';
import { reportError } from '../../../services/crashReports';

type UnfinishedUpload = Upload & { stage: keyof typeof UPLOAD_STEPS };
type RunningStep = { stage: UnfinishedUpload['stage']; controller: AbortController };

type UploadQueue = {
  /** Call it when the result of `canSend` may have changed. */
  startReadySteps(): void;
  stop(): void;
};

function hasNextStep(upload: Upload): upload is UnfinishedUpload {
  const hasAttemptsLeft = getActivity(upload.id).errorCount < MAX_ERROR_COUNT;
  return upload.stage !== 'processed' && !upload.failure && hasAttemptsLeft;
}

/** Moves every upload through its stages until stopped. `canSend` gates the network steps. */
export function runUploadQueue(
  services: UploadServices,
  canSend: (upload: Upload) => boolean,
): UploadQueue {
  const runningSteps = new Map<string, RunningStep>();
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function isStartable(upload: UnfinishedUpload): boolean {
    const peers = [...runningSteps.values()].filter(({ stage }) => stage === upload.stage);
    return (
      !runningSteps.has(upload.id) &&
      peers.length < UPLOAD_STEPS[upload.stage].concurrency &&
      (upload.stage === 'picked' || canSend(upload))
    );
  }

  function startReadySteps(): void {
    if (isStopped) return;
    const now = Date.now();
    let nextStartTime = Infinity;
    for (const upload of getUploads().filter(hasNextStep)) {
      const { notBefore } = getActivity(upload.id);
      if (notBefore > now) nextStartTime = Math.min(nextStartTime, notBefore);
      else if (isStartable(upload)) void runStep(upload);
    }
    clearTimeout(backoffTimer);
    if (nextStartTime < Infinity) backoffTimer = setTimeout(startReadySteps, nextStartTime - now);
  }

  async function runStep(upload: UnfinishedUpload): Promise<void> {
    const controller = new AbortController();
    runningSteps.set(upload.id, { stage: upload.stage, controller });
    try {
      updateUpload(
        upload.id,
        await UPLOAD_STEPS[upload.stage].run(upload, services, controller.signal),
      );
    } catch (error) {
      if (!controller.signal.aborted) await handleStepError(upload, error);
    }
    runningSteps.delete(upload.id);
    // A removal during the step may have preceded the file's creation.
    if (!isQueued(upload)) discardUpload(upload);
    startReadySteps();
  }

  const isQueued = (upload: Upload) => getUploads().some(({ id }) => id === upload.id);

  function discardUpload(upload: Upload): void {
    runningSteps.get(upload.id)?.controller.abort();
    services.fileStorage.remove(getFileName(upload)).catch(reportError);
  }

  const subscriptions = [
    useUploadStore.subscribe((_state, previousState) => {
      previousState.uploads.filter((upload) => !isQueued(upload)).forEach(discardUpload);
      startReadySteps();
    }),
    useActivityStore.subscribe(startReadySteps),
  ];
  startReadySteps();

  return {
    startReadySteps,
    stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(backoffTimer);
      runningSteps.forEach(({ controller }) => controller.abort());
    },
  };
}
