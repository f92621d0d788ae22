import { me, upload, draftId, draft, saveDraft } from './device';
import { api, type SentVideo, type Video } from '@bogosa/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  aPage,
  aVideo,
  fakeServer,
  fakeSocket,
  loseReply,
  press,
  refuse,
  renderScreen,
  typeInto,
} from '@testing';
import { ApiError } from '@/services/api';
import { publishDraft } from '../drafts/publishing';
import { RenderWatcher } from '../parts/RenderWatcher';
import { DraftsScreen } from '../screens/DraftsScreen';
import { PublishScreen } from '../screens/PublishScreen';

const FAILED = { status: 'failed', failure: { en: 'Out of room', ko: '공간 없음' } } as const;
const id = aVideo().id;
let sent: SentVideo | undefined;

function changeOnServer(changes: Partial<Video>) {
  if (!sent) throw new Error('Nothing was sent');
  sent = { ...sent, video: { ...sent.video, ...changes } };
  return sent.video;
}
const announce = () =>
  act(async () => fakeSocket.push('video:update', { videoId: id, status: 'failed' }));
const publish = () => act(() => publishDraft(draftId));

function serve({ losesReplies = false } = {}) {
  fakeServer.on(api.createVideo, ({ body: { caption, visibility, edit, coverMs = 0 } }) => {
    sent = { video: aVideo({ id, caption, visibility, status: 'processing' }), edit, coverMs };
    return losesReplies ? loseReply() : sent.video;
  });
}

beforeEach(() => {
  sent = undefined;
  saveDraft({ caption: 'First words' });
  serve();
  fakeServer.on(api.getSentVideo, () => sent ?? refuse(404, 'not_found', 'No such video'));
  fakeServer.on(api.listMemberVideos, () => aPage(sent ? [sent.video] : []));
  fakeServer.on(api.updateVideo, ({ body }) => changeOnServer(body as Partial<Video>));
  fakeServer.on(api.removeVideo, () => void (sent = undefined));
});

const WatchedDrafts: typeof DraftsScreen = (props) => (
  <>
    <RenderWatcher />
    <DraftsScreen {...props} />
  </>
);
const openDrafts = () => renderScreen(WatchedDrafts, { me });
const openPublish = () => renderScreen(PublishScreen, { me, params: { draftId } });

test('Retry keeps the audience and caption that were saved while it processed', async () => {
  await openDrafts();
  await publish();
  await press('Edit video');
  await press('Followers only', 'radio');
  await typeInto('Caption', 'Second thoughts');
  await press('Save');
  await waitFor(() => expect(sent?.video.visibility).toBe('followers'));
  changeOnServer(FAILED);
  await announce();

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getAllByText('Second thoughts')).toHaveLength(1);
  await press('Retry');
  await waitFor(() => expect(sent?.video.status).toBe('processing'));
  expect(sent?.video).toMatchObject({ visibility: 'followers', caption: 'Second thoughts' });
});

test('after a lost reply, Retry sends what was typed here and keeps what was saved elsewhere', async () => {
  serve({ losesReplies: true });
  await openPublish();
  await press('Publish');
  await screen.findByRole('button', { name: 'Retry' });
  changeOnServer({ visibility: 'draft' });
  await typeInto('Caption', 'Typed here');
  await press('Retry');
  await waitFor(() => expect(sent?.video.caption).toBe('Typed here'));
  expect(sent?.video.visibility).toBe('draft');
  expect(await screen.findByRole('radio', { name: 'Draft', checked: true })).toBeTruthy();
});

test('a try whose reply was lost is found, listed once, and seen through', async () => {
  serve({ losesReplies: true });
  await openDrafts();
  await publish();
  await screen.findByRole('button', { name: 'Edit video' });
  await waitFor(() => expect(screen.getAllByText('First words')).toHaveLength(1));
  expect(screen.queryByText('Failed')).toBeNull();

  changeOnServer({ status: 'published' });
  await announce();
  await waitFor(() => expect(draft()).toBeUndefined());
});

test('Cancel is on offer only while it can stop the publishing', async () => {
  fakeServer.on(api.createVideo, () => new Promise(() => {}));
  await openPublish();
  await press('Publish');
  await screen.findByText('Processing');
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('an upload that ends just as it is cancelled publishes nothing', async () => {
  let finish = () => {};
  upload.mockReturnValue(
    new Promise((resolve) => (finish = () => resolve({ id: 'clip', kind: 'video', url: '' }))),
  );
  await openPublish();
  await press('Publish');
  await press('Cancel');
  await act(async () => finish());
  await screen.findByRole('button', { name: 'Publish' });
  expect(sent).toBeUndefined();
});

test('a refused clip is named', async () => {
  upload
    .mockResolvedValueOnce({ id: 'first', kind: 'video', url: '' })
    .mockRejectedValueOnce(new ApiError(400, 'cut_short', 'This file is incomplete'));
  await openPublish();
  await press('Publish');
  expect(await screen.findByText('Clip 2: This file is incomplete')).toBeTruthy();
});

test('a video that is removed here while it processes takes its draft along', async () => {
  await openDrafts();
  await publish();
  await press('Edit video');
  await press('Remove video');
  await press('Remove');
  await waitFor(() => expect(draft()).toBeUndefined());
});

test('a video that is removed elsewhere while it processes leaves a plain draft', async () => {
  await openDrafts();
  await publish();
  await screen.findByRole('button', { name: 'Edit video' });
  sent = undefined;
  await announce();
  expect(await screen.findByText('Editing')).toBeTruthy();
});
