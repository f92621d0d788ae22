import { mockFiles, me, upload, draftId, draft, saveDraft } from './device';
import { api } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  aPage,
  aProduct,
  aVideo,
  fakeServer,
  fakeSocket,
  loseReply,
  press,
  refuse,
  renderScreen,
  setOnline,
  typeInto,
} from '@testing';
import { ApiError } from '@/services/api';
import { eraseDeviceDataOf, forgetSession } from '@/services/session';
import { changeDraft, useDraftStore } from '../drafts/store';
import { RenderWatcher } from '../parts/RenderWatcher';
import { DraftsScreen } from '../screens/DraftsScreen';
import { PublishScreen } from '../screens/PublishScreen';

async function restartApp() {
  const saved = await AsyncStorage.getItem('video-drafts');
  await act(async () => {
    await useDraftStore.setState({ drafts: [] });
    await AsyncStorage.setItem('video-drafts', saved ?? '');
    await useDraftStore.persist.rehydrate();
  });
}

const WatchedPublish: typeof PublishScreen = (props) => (
  <>
    <RenderWatcher />
    <PublishScreen {...props} />
  </>
);
const openPublish = () => renderScreen(WatchedPublish, { me, params: { draftId } });

describe('publishing', () => {
  const processing = aVideo({ status: 'processing', caption: '' });
  const serve = (video: typeof processing) => {
    fakeServer.on(api.createVideo, video);
    fakeServer.on(api.getSentVideo, { video, edit: { clips: [] }, coverMs: 0 });
  };
  const announce = (video: typeof processing) => {
    serve(video);
    return act(async () =>
      fakeSocket.push('video:update', { videoId: video.id, status: video.status }),
    );
  };

  test('a double tap on Next does not publish, nor one on Publish cancel', async () => {
    jest.useFakeTimers();
    saveDraft();
    upload.mockReturnValue(new Promise(() => {}));
    await openPublish();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
    await press('Publish');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
    await press('Cancel');
    jest.useRealTimers();
  });

  test('Acceptance check 10: Offline publish', async () => {
    saveDraft();
    await openPublish();
    await screen.findByRole('button', { name: 'Publish', disabled: false });
    await setOnline(false);
    await typeInto('Caption', '오늘의 발견');
    expect(screen.getByRole('button', { name: 'Publish', disabled: true })).toBeTruthy();
    expect(screen.getByText("You're offline")).toBeTruthy();
    await restartApp();
    expect(draft()).toMatchObject({ caption: '오늘의 발견', clips: [{}, {}] });
  });

  test('a retry sends only the missing clips, and after a lost reply the latest cut under the same key', async () => {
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
    serve({ ...processing, products: [product] });
    await act(async () => changeDraft(draftId, ({ clips }) => ({ clips: [...clips].reverse() })));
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
      edit: { clips: [{ mediaId: 'media-3' }, { mediaId: 'first' }] },
      amend: true,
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
    serve(processing);
    fakeServer.on(api.createVideo, ({ body }) =>
      body.edit.clips[0]?.mediaId === 'media-1' ? refuse(400, 'media_missing', 'Gone') : processing,
    );
    await press('Retry');
    await screen.findByText('Processing');
    expect(upload).toHaveBeenCalledTimes(4);
    const sent = fakeServer.calls(api.createVideo);
    expect(new Set(sent.map(({ headers }) => headers['Idempotency-Key'])).size).toBe(1);
    expect(sent.at(-1)?.body).toMatchObject({ caption: 'Second try', amend: true });
  });

  test('an earlier cut that turns out to be published is replaced only if the creator agrees', async () => {
    saveDraft();
    serve(processing);
    fakeServer.on(api.createVideo, ({ body }) =>
      body.replace ? processing : refuse(409, 'already_published', 'Out'),
    );
    await openPublish();
    await press('Publish');
    await screen.findByText('Replace the published video?');
    const dialog = within(screen.UNSAFE_getByProps({ role: 'alertdialog' }));
    await fireEvent.press(dialog.getByRole('button', { name: 'Cancel' }));
    await waitFor(() => expect(draft()?.stage).toBe('editing'));
    expect(fakeServer.calls(api.createVideo)).toHaveLength(1);

    await press('Publish');
    await press('Replace');
    expect(await screen.findByText('Processing')).toBeTruthy();
  });

  test('a draft that the first release saved opens whole', async () => {
    saveDraft({ caption: 'Old', products: [aProduct()] });
    const saved = { state: { drafts: [{ ...draft(), moments: undefined }] }, version: 0 };
    await AsyncStorage.setItem('video-drafts', JSON.stringify(saved));
    await restartApp();
    await openPublish();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Old');
    expect(screen.getByText('Moments')).toBeTruthy();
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
      expect(fakeServer.calls(api.updateVideo)[0]?.body).toEqual({ visibility: 'public' }),
    );

    await press('Edit video');
    await press('Remove video');
    await press('Remove');
    await waitFor(() =>
      expect(fakeServer.calls(api.removeVideo)).toMatchObject([{ params: { id: video.id } }]),
    );
  });
});
