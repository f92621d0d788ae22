import { api, NEUTRAL_PRESET } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import {
  aPage,
  aProduct,
  arriveAt,
  aUser,
  aVideo,
  fakeServer,
  fakeSocket,
  loseReply,
  press,
  refuse,
  renderScreen,
  setOnline,
  typeInto,
  videoPlayers,
} from '@testing';
import { ApiError } from '@/services/api';
import { eraseDeviceDataOf, forgetSession } from '@/services/session';
import { uploadMedia } from '@/services/upload';
import { changeDraft, findDraft, startDraft, useDraftStore } from '../drafts/store';
import { parseSeconds } from '../drafts/timeline';
import { RenderWatcher } from '../parts/RenderWatcher';
import { DraftsScreen } from '../screens/DraftsScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { PublishScreen } from '../screens/PublishScreen';

const mockFiles = new Set<string>();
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
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('@/services/upload', () => ({ uploadMedia: jest.fn() }));

const me = aUser({ isCreator: true });
const quick = {
  id: 'quick',
  name: 'Quick',
  nameKo: '빠르게',
  params: { ...NEUTRAL_PRESET, speed: 2 },
};
const slots = [{ label: 'The parcel', labelKo: '택배', durationSec: 3 }];
const unboxing = { id: 'unboxing', name: 'Unboxing', nameKo: '언박싱', slots, presetId: quick.id };
const permissions = {
  Camera: picker.requestCameraPermissionsAsync,
  Microphone: requestRecordingPermissionsAsync,
  Photo: picker.requestMediaLibraryPermissionsAsync,
};
const upload = jest.mocked(uploadMedia);
const answer = (mock: unknown, value: unknown) => (mock as jest.Mock).mockResolvedValue(value);
const picked = (...durations: number[]) => ({
  assets: durations.map((duration) => ({ uri: 'file:///cache/IMG.MOV', duration })),
});

let draftId: string;
let draftCount = 0;
const draft = () => findDraft(draftId);

function saveDraft(change = {}) {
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

async function restartApp() {
  const saved = await AsyncStorage.getItem('video-drafts');
  await act(async () => {
    await useDraftStore.setState({ drafts: [] });
    await AsyncStorage.setItem('video-drafts', saved ?? '');
    await useDraftStore.persist.rehydrate();
  });
}

const openEditor = () => renderScreen(EditorScreen, { me, params: { draftId } });
const WatchedPublish: typeof PublishScreen = (props) => (
  <>
    <RenderWatcher />
    <PublishScreen {...props} />
  </>
);
const openPublish = () => renderScreen(WatchedPublish, { me, params: { draftId } });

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

describe('the editor', () => {
  test('Acceptance check 11: Camera permission denied', async () => {
    answer(permissions.Camera, { granted: false });
    answer(picker.launchImageLibraryAsync, picked(12_000));
    await openEditor();
    await press('Camera');
    expect(await screen.findByText(/Allow the camera in settings/)).toBeTruthy();
    await press('Open settings', 'link');
    expect(openSettings).toHaveBeenCalled();
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Library' }));
    expect(await screen.findByRole('radio', { name: 'Clip 1, 12.0 s' })).toBeTruthy();
    expect([...mockFiles]).toEqual([expect.stringMatching(/^file:\/\/\/documents\/.+\.MOV$/)]);
  });

  test.each([
    ['Microphone', 'Camera'],
    ['Photo', 'Library'],
  ] as const)('explains a denied %s permission', async (permission, source) => {
    answer(permissions[permission], { granted: false });
    await openEditor();
    await press(source);
    expect(await screen.findByText(`${permission} access is off`)).toBeTruthy();
  });

  test('takes ten clips and no more', async () => {
    answer(picker.launchImageLibraryAsync, picked(...Array(11).fill(1000)));
    await openEditor();
    fireEvent.press(screen.getByRole('button', { name: 'Library' }));
    expect(await screen.findByText('A video can have up to 10 clips')).toBeTruthy();
    expect(draft()?.clips).toHaveLength(10);
    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldDownloadFromNetwork: true }),
    );
  });

  test('trims, reorders and removes clips; a recipe guides without cutting, and the total counts speed', async () => {
    saveDraft();
    await openEditor();
    await typeInto('End', '5,5');
    fireEvent(screen.getByRole('slider', { name: 'Trim from' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await press('Move later');
    expect(draft()?.clips).toMatchObject([
      { fileName: 'b.mov' },
      { fileName: 'a.mov', startMs: 500, endMs: 5500 },
    ]);

    await press('Unboxing', 'radio');
    expect(screen.getByText('5.0 of 3 s')).toBeTruthy();
    expect(screen.getByText(/^7\.5 s in all/)).toBeTruthy();

    await press(/^Clip 1/, 'radio');
    await press('Remove clip');
    await press('Remove');
    expect(
      await screen.findByText('A video must last 3 to 180 seconds; this one lasts 2.5'),
    ).toBeTruthy();
    expect(mockFiles.size).toBe(1);
    await press('Subtitles', 'tab');
    expect(screen.getByRole('button', { name: 'Next', disabled: true })).toBeTruthy();
  });

  test('the preview plays each trim in turn, at the speed, under the subtitles of that moment', async () => {
    saveDraft({ preset: quick, subtitles: [{ startMs: 2000, endMs: 4000, text: '촉촉해요' }] });
    changeDraft(draftId, ({ clips }) => ({
      clips: clips.map((clip) => ({ ...clip, startMs: 2000, endMs: 6000 })),
    }));
    await openEditor();
    await press('Play');
    const [first, second] = videoPlayers;
    expect(videoPlayers).toMatchObject([
      { playing: true, currentTime: 2, playbackRate: 2 },
      { playing: false, currentTime: 2 },
    ]);
    expect(screen.queryByText('촉촉해요')).toBeNull();

    Object.assign(first ?? {}, { currentTime: 6 });
    expect(await screen.findByText('촉촉해요')).toBeTruthy();
    await waitFor(() => expect([first?.released, second?.playing]).toEqual([true, true]));
    await act(async () => second?.fire('playToEnd'));
    expect(screen.getByRole('button', { name: 'Play' })).toBeTruthy();
  });

  test("subtitles are drafted or typed, and a failed draft shows the spec's message", async () => {
    saveDraft();
    fakeServer.on(api.draftSubtitles, () => refuse(409, 'cannot_draft', 'No'));
    await openEditor();
    await press('Subtitles', 'tab');
    await press('Auto-draft');
    expect(await screen.findByText("Couldn't draft subtitles; add them manually")).toBeTruthy();

    fakeServer.on(api.draftSubtitles, {
      subtitles: [{ startMs: 1000, endMs: 2000, text: 'so soft' }],
    });
    await press('Auto-draft');
    await press(/so soft/);
    await typeInto('Text', 'So soft!');
    await typeInto('End', '0.5');
    await press('Save');
    expect(await screen.findByText('A subtitle must end after it starts')).toBeTruthy();
    await typeInto('End', '3초');
    await press('Save');
    expect(draft()?.subtitles).toEqual([{ startMs: 1000, endMs: 3000, text: 'So soft!' }]);
    expect(upload).toHaveBeenCalledTimes(2);
    await press('Next');
    expect(await arriveAt('Publish')).toEqual({ draftId });
  });

  test('offers creator mode to a member who has not turned it on', async () => {
    await renderScreen(EditorScreen, { me: aUser({ isCreator: false }) });
    expect(screen.getByRole('button', { name: 'Become a creator' })).toBeTruthy();
  });

  test('reads times as people type them', () => {
    expect(['3', '2.5', '.5', '2,5', '1:05', ' 4 s', '', '-1', 'abc'].map(parseSeconds)).toEqual([
      3000,
      2500,
      500,
      2500,
      65_000,
      4000,
      NaN,
      NaN,
      NaN,
    ]);
  });
});

describe('publishing', () => {
  const processing = aVideo({ status: 'processing' });
  const serve = (video: typeof processing) => {
    for (const call of [api.createVideo, api.getVideo]) fakeServer.on(call, video);
  };
  const announce = (video: typeof processing) => {
    serve(video);
    return act(async () =>
      fakeSocket.push('video:update', { videoId: video.id, status: video.status }),
    );
  };

  test('Acceptance check 10: Offline publish', async () => {
    saveDraft();
    await openPublish();
    await setOnline(false);
    await typeInto('Caption', '오늘의 발견');
    expect(screen.getByRole('button', { name: 'Publish', disabled: true })).toBeTruthy();
    expect(screen.getByText("You're offline")).toBeTruthy();
    await restartApp();
    expect(draft()).toMatchObject({ caption: '오늘의 발견', clips: [{}, {}] });
  });

  test('a retry sends only the missing clips, and after a lost reply names the same key', async () => {
    const product = aProduct();
    saveDraft({ products: [product] });
    upload
      .mockResolvedValueOnce({ id: 'first', kind: 'video', url: '' })
      .mockRejectedValueOnce(ApiError.unanswered());
    fakeServer.on(api.createVideo, loseReply);
    await openPublish();
    await press('Publish');
    expect(await screen.findByText(/Couldn't reach the server/)).toBeTruthy();
    await restartApp();
    await press('Retry');
    await waitFor(() => expect(fakeServer.calls(api.createVideo)).toHaveLength(1));
    serve(processing);
    await press('Retry');
    expect(await screen.findByText('Processing')).toBeTruthy();

    expect(upload.mock.calls.map(([file]) => file.uri.slice(-5))).toEqual([
      'a.mov',
      'b.mov',
      'b.mov',
    ]);
    const sent = fakeServer.calls(api.createVideo);
    expect(sent.map(({ headers }) => headers['Idempotency-Key'])).toEqual(
      Array(2).fill(draft()?.requestKey),
    );
    expect(sent[1]?.body).toMatchObject({
      productIds: [product.id],
      edit: { clips: [{ mediaId: 'first' }, { mediaId: 'media-3' }] },
    });

    await announce({ ...processing, status: 'published' });
    expect(await screen.findByRole('button', { name: 'Watch it' })).toBeTruthy();
    expect([draft(), mockFiles.size]).toEqual([undefined, 0]);
  });

  test('shows progress, and an upload cut off by a restart comes back as a draft to retry', async () => {
    saveDraft();
    upload.mockImplementation((_file, options) => new Promise(() => options?.onProgress?.(0.5)));
    await openPublish();
    await press('Publish');
    expect(await screen.findByText('25%')).toBeTruthy();
    await restartApp();
    expect(screen.getByText(/The upload was interrupted/)).toBeTruthy();
  });

  test('a failed render says why, and is retried as the same video with clips that the server has cleared', async () => {
    saveDraft();
    serve(processing);
    await openPublish();
    await press('Publish');
    await screen.findByText('Processing');
    const failed = {
      ...processing,
      status: 'failed' as const,
      failure: { en: 'A clip is damaged', ko: '손상' },
    };
    await announce(failed);
    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getAllByText('A clip is damaged')).not.toHaveLength(0);

    await typeInto('Caption', 'Second try');
    fakeServer.on(api.createVideo, () => refuse(409, 'key_reused', 'Sent', { videoId: failed.id }));
    fakeServer.on(api.updateVideo, failed);
    fakeServer.on(api.getVideo, processing);
    fakeServer.on(api.retryVideo, ({ body }) =>
      body.edit?.clips[0]?.mediaId === 'media-1'
        ? refuse(400, 'media_missing', 'Gone')
        : processing,
    );
    await press('Retry');
    await screen.findByText('Processing');
    expect(upload).toHaveBeenCalledTimes(4);
    expect(fakeServer.calls(api.updateVideo).at(-1)).toMatchObject({
      params: { id: failed.id },
      body: { caption: 'Second try' },
    });
  });

  test('a draft outlives a sign-out, but not its account', async () => {
    saveDraft();
    await forgetSession();
    expect(draft()?.clips).toHaveLength(2);
    await eraseDeviceDataOf(me.id);
    expect([draft(), mockFiles.size]).toEqual([undefined, 0]);
  });

  test("Drafts shows only one's own, publishes a server draft and removes a video", async () => {
    saveDraft({ ownerId: 'someone-else', caption: 'Not mine' });
    const video = aVideo({ visibility: 'draft', products: [] });
    fakeServer.on(api.listMemberVideos, aPage([video]));
    fakeServer.on(api.updateVideo, video);
    fakeServer.on(api.removeVideo);
    await renderScreen(DraftsScreen, { me });
    await press('Edit video');
    expect(screen.queryByText('Not mine')).toBeNull();
    await press('Public', 'radio');
    await press('Save');
    await waitFor(() =>
      expect(fakeServer.calls(api.updateVideo)).toMatchObject([{ body: { visibility: 'public' } }]),
    );

    await press('Edit video');
    await press('Remove video');
    await press('Remove');
    await waitFor(() =>
      expect(fakeServer.calls(api.removeVideo)).toMatchObject([{ params: { id: video.id } }]),
    );
  });
});
