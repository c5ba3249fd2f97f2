import { updateActivity } from './activityStore';
import { getFileName, type UploadServices } from './steps';
import { addUploads, getUploads, setPickDestination, useUploadStore } from './uploadStore';

/** Loads the queue of the previous run, and reconciles it with the files on the device. */
export async function restoreUploads({ fileStorage, mediaPicker }: UploadServices): Promise<void> {
  await useUploadStore.persist.rehydrate();

  const { pickDestination } = useUploadStore.getState();
  if (pickDestination) {
    addUploads(pickDestination, await mediaPicker.recoverInterruptedPick());
    setPickDestination(null);
  }

  for (const name of await fileStorage.listNames()) {
    const upload = getUploads().find((candidate) => getFileName(candidate) === name);
    if (upload) updateActivity(upload.id, { fileUri: await fileStorage.getUri(name) });
    else await fileStorage.remove(name);
  }
}
