import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';

import { type StockImport, stockImportKeys } from './queries';
import { useErrorToast } from '../../components/ui/useErrorToast';
import { httpClient } from '../../services/api/client';
import { describeError, normalizeError } from '../../services/api/errors';
import { useDeviceServices } from '../../services/device/DeviceServices';
import type { PickedDocument } from '../../services/device/documents';

export const MAX_FILE_MEGABYTES = 20;
/** A 20 MB file takes about two minutes on a weak mobile connection. */
const TRANSFER_TIMEOUT_MS = 180_000;
const TOO_LARGE_MESSAGE = `This file is over ${MAX_FILE_MEGABYTES} MB. Remove any pictures from it, or split it and import each part.`;

async function transferFile<Body>(config: AxiosRequestConfig): Promise<Body> {
  try {
    return (await httpClient.request<Body>({ ...config, timeout: TRANSFER_TIMEOUT_MS })).data;
  } catch (error) {
    throw normalizeError(error);
  }
}

function uploadStockFile(document: PickedDocument, onProgress: (fraction: number) => void) {
  const data = new FormData();
  data.append('file', document.formPart);
  return transferFile<StockImport>({
    method: 'post',
    url: '/me/stock-imports',
    data,
    // Without this, axios labels a React Native FormData as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** Picks a stock file and uploads it for a preview. */
export function useStockFileUpload(onUploaded: (stockImportId: string) => void) {
  const { documents } = useDeviceServices();
  const queryClient = useQueryClient();
  const [upload, setUpload] = useState<{ fileName: string; progress: number } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { mutate } = useMutation({
    async mutationFn() {
      const document = await documents.pick();
      if (!document) return;
      setErrorMessage(null);
      try {
        if ((document.sizeBytes ?? 0) > MAX_FILE_MEGABYTES * 2 ** 20) {
          setErrorMessage(TOO_LARGE_MESSAGE);
          return;
        }
        const showProgress = (progress: number) => setUpload({ fileName: document.name, progress });
        showProgress(0);
        const stockImport = await uploadStockFile(document, showProgress);
        queryClient.setQueryData(stockImportKeys.getDetail(stockImport.id), stockImport);
        return stockImport.id;
      } finally {
        setUpload(null);
        document.release();
      }
    },
    onError: (error) => setErrorMessage(describeError(error)),
  });

  // A callback given to `mutate` is dropped on unmount, so leaving the screen opens nothing.
  const chooseFile = () => mutate(undefined, { onSuccess: (id) => id && onUploaded(id) });
  return { chooseFile, upload, errorMessage };
}

/** Downloads the dealer's stock as CSV and opens the share sheet with it. */
export function useStockExport() {
  const { documents } = useDeviceServices();
  const showError = useErrorToast();
  return useMutation({
    async mutationFn() {
      // As bytes, because decoding to text drops the byte order mark that Excel needs.
      const buffer = await transferFile<ArrayBuffer>({
        url: '/me/stock-export',
        responseType: 'arraybuffer',
      });
      await documents.share({
        name: 'haulyard-stock.csv',
        mimeType: 'text/csv',
        content: new Uint8Array(buffer),
      });
    },
    onError: showError,
  });
}
