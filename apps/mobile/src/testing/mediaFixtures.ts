import { getSentBodies, mockApi } from './mockApi';
import type { Schema } from '../services/api/types';
import type { PickedFile } from '../services/device/mediaPicker';

export const LISTING_ID = 'listing-1';
const MEDIA_URL = /^\/media\/(?!upload-url)/;

export function createMedia(id: string, overrides: Partial<Schema<'Media'>> = {}): Schema<'Media'> {
  return {
    id,
    type: 'photo',
    order: 0,
    upload_state: 'uploaded',
    url: `https://media.haulyard.test/${id}/full.jpg`,
    card_url: `https://media.haulyard.test/${id}/card.webp`,
    gallery_url: `https://media.haulyard.test/${id}/gallery.jpg`,
    placeholder: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
    width: 2048,
    height: 1536,
    duration_seconds: null,
    failure_code: '',
    failure_message: '',
    ...overrides,
  };
}

export function createPickedFiles(count: number, durationSeconds: number | null = null) {
  return Array.from({ length: count }, (_, index): PickedFile => ({
    uri: `file:///cache/${index}`,
    durationSeconds,
  }));
}

/** Answers the upload endpoints. Each URL is new, and processing ends in `outcome`. */
export function mockUploadApi(outcome: Partial<Schema<'Media'>> = {}): void {
  const getId = (url = '') => url.replace('/media/', '');
  mockApi.onPost('/media/upload-url').reply(({ data }) => {
    const uploadUrl = `https://staging.haulyard.test/${getUploadUrlRequests().length}`;
    return [201, { id: JSON.parse(data).id, upload_url: uploadUrl, headers: {} }];
  });
  mockApi
    .onPatch(MEDIA_URL)
    .reply(({ url }) => [200, createMedia(getId(url), { upload_state: 'pending' })]);
  mockApi.onGet(MEDIA_URL).reply(({ url }) => [200, createMedia(getId(url), outcome)]);
}

export function getUploadUrlRequests(): Schema<'UploadUrlInputRequest'>[] {
  return getSentBodies('post', '/media/upload-url');
}

export function getReportedStates(): string[] {
  return mockApi.history.patch
    .filter(({ url = '' }) => MEDIA_URL.test(url))
    .map(({ data }) => JSON.parse(data).upload_state);
}
