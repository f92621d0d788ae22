// A phone with one saved draft. Import this first: it replaces the native modules.
import { api, NEUTRAL_PRESET } from '@bogosa/contract';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import * as picker from 'expo-image-picker';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { aPage, aUser, fakeServer } from '@testing';
import { uploadMedia } from '@/services/upload';
import { changeDraft, findDraft, startDraft, useDraftStore } from '../drafts/store';

export const mockFiles = new Set<string>();
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    size = 1000;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create = () => {};
    move = async (to: Entry) => void mockFiles.add(to.uri);
    delete = () => void mockFiles.delete(this.uri);
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('@/services/upload', () => ({ uploadMedia: jest.fn() }));

export const me = aUser({ isCreator: true });
export const quick = {
  id: 'quick',
  name: 'Quick',
  nameKo: '빠르게',
  params: { ...NEUTRAL_PRESET, speed: 2 },
};
const slots = [{ label: 'The parcel', labelKo: '택배', durationSec: 3 }];
const unboxing = { id: 'unboxing', name: 'Unboxing', nameKo: '언박싱', slots, presetId: quick.id };
export const permissions = {
  Camera: picker.requestCameraPermissionsAsync,
  Microphone: requestRecordingPermissionsAsync,
};
export const upload = jest.mocked(uploadMedia);
export const answer = (mock: unknown, value: unknown) =>
  (mock as jest.Mock).mockResolvedValue(value);

export let draftId: string;
let draftCount = 0;
export const draft = () => findDraft(draftId);

export function saveDraft(change = {}) {
  const clips = ['a.mov', 'b.mov'].map((fileName) => {
    mockFiles.add(`file:///documents/draft-clips/${fileName}`);
    return {
      fileName,
      mimeType: 'video/quicktime',
      sizeBytes: 1000,
      durationMs: 10_000,
      startMs: 0,
      endMs: 10_000,
    };
  });
  changeDraft(draftId, { clips, ...change });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  useDraftStore.setState({ drafts: [] });
  draftId = `draft-${++draftCount}`;
  startDraft(draftId, me.id);
  for (const request of Object.values(permissions)) answer(request, { granted: true });
  // Never settles, so that no frame arrives between a test's steps.
  jest.mocked(getThumbnailAsync).mockReturnValue(new Promise(() => {}));
  upload.mockImplementation(async () => ({
    id: `media-${upload.mock.calls.length}`,
    kind: 'video',
    url: '',
  }));
  fakeServer.on(api.listPresets, aPage([quick]));
  fakeServer.on(api.listRecipes, aPage([unboxing]));
});
