import { api, type Comment } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  aPage,
  aUser,
  aVideo,
  fakeServer,
  loseReply,
  press,
  refuse,
  renderScreen,
  setOnline,
  typeInto,
} from '@testing';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button, Text } from '@/components';
import { ReportSheet } from '@/features/reports';
import { useApiList } from '@/services/api';
import { useLatestVideos } from '@/services/latest';
import { CommentsSheet } from '..';
import '../../../../testing/wholeApp';

const me = aUser();
const bo = aUser({ handle: 'bo', displayName: 'Bo' });
const video = aVideo({ commentCount: 5 });
let made = 0;

function aComment(text: string, overrides: Partial<Comment> = {}): Comment {
  const { author = bo, replies = [] } = overrides;
  const id = `comment-${String(++made).padStart(4, '0')}`;
  return {
    id,
    videoId: video.id,
    authorId: author?.id ?? null,
    author,
    parentId: null,
    text,
    deleted: false,
    createdAt: new Date().toISOString(),
    replyCount: replies.length,
    ...overrides,
    replies: replies.map((reply) => ({ ...reply, parentId: id })),
  };
}

function Cards() {
  const feed = useApiList(
    api.getFeed,
    { query: { tab: 'for_you' } },
    { persist: true, staleTime: Infinity },
  );
  return useLatestVideos(feed.data ?? []).map(({ id, caption, commentCount }) => (
    <Text key={id}>{`${caption}: ${commentCount}`}</Text>
  ));
}

function Reopenable() {
  const [isOpen, setOpen] = useState(true);
  if (isOpen) return <CommentsSheet video={video} onClose={() => setOpen(false)} />;
  return <Button label="Reopen" onPress={() => setOpen(true)} />;
}

async function openComments(...threads: Comment[]) {
  fakeServer.on(api.getFeed, aPage([video]));
  fakeServer.on(api.listComments, aPage(threads));
  fakeServer.on(api.deleteComment);
  await renderScreen(
    () => (
      <>
        <Cards />
        <Reopenable />
      </>
    ),
    { me },
  );
}

const cardText = (text: string) => screen.findByText(text, { includeHiddenElements: true });

it('posts a comment, and counts it on the video', async () => {
  fakeServer.on(api.postComment, ({ body }) => aComment(body.text, { author: me }));
  await openComments();
  await screen.findByText('No comments yet');
  await typeInto('Add a comment', 'So pretty');
  await press('Send');
  expect(await screen.findByText('So pretty')).toBeTruthy();
  expect(await cardText('Morning routine: 6')).toBeTruthy();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

it('keeps a refused comment in the box with the reason, and cannot send offline', async () => {
  fakeServer.on(api.postComment, () => refuse(429, 'too_fast', 'Try again in 30 s'));
  await openComments();
  await typeInto('Add a comment', 'Eleventh');
  await press('Send');
  expect(await screen.findByText('Try again in 30 s')).toBeTruthy();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Eleventh');
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('sends a comment whose reply was lost under the same key, and the next under another', async () => {
  fakeServer.on(api.postComment, loseReply);
  await openComments();
  await typeInto('Add a comment', 'Helo');
  await press('Send');
  await screen.findByText(/reach the server/);
  fakeServer.on(api.postComment, ({ body }) => aComment(body.text, { author: me }));
  for (const text of ['Hello', 'Hello']) {
    await typeInto('Add a comment', text);
    await press('Send');
  }
  await waitFor(() => expect(screen.getAllByText('Hello')).toHaveLength(2));
  const keys = fakeServer.calls(api.postComment).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, false]);
});

it('keeps a half-typed reply a reply, and says so if it fails after the sheet has closed', async () => {
  const top = aComment('Is it sticky?');
  let answer = () => {};
  fakeServer.on(api.postComment, async () => {
    await new Promise<void>((resolve) => (answer = resolve));
    return refuse(429, 'too_fast', 'Try again in 30 s');
  });
  await openComments(top);
  await press('Reply');
  await typeInto('Add a reply', 'Not at');
  await press('Close');
  await press('Reopen');
  expect(await screen.findByText('Replying to Bo')).toBeTruthy();
  await press('Send');
  await press('Close');
  await screen.findByText('Reopen');
  answer();
  expect(await screen.findByText("Your comment wasn't posted")).toBeTruthy();
  expect(fakeServer.calls(api.postComment)[0]?.body).toMatchObject({ parentId: top.id });
});

it("keeps others' replies on screen when their comment is reported", async () => {
  await openComments(aComment('Rude', { replies: [aComment('Please stop', { author: me })] }));
  await press('Report');
  fakeServer.on(api.listComments, () => new Promise(() => {}));
  fakeServer.on(api.report);
  await press('Spam', 'radio');
  await press('Send report');
  expect(await screen.findByText('hidden')).toBeTruthy();
  expect(screen.queryByText('Rude')).toBeNull();
  expect(screen.getByText('Please stop')).toBeTruthy();
});

it('shows a deleted comment as deleted while it has a reply', async () => {
  await openComments(aComment('Regrettable', { author: me, replies: [aComment('Indeed')] }));
  await press('Delete');
  await screen.findByText('Delete this comment?');
  const dialog = screen.UNSAFE_getByProps({ role: 'alertdialog' });
  fireEvent.press(within(dialog).getByRole('button', { name: 'Delete' }));
  expect(await screen.findByText('deleted')).toBeTruthy();
  expect(screen.queryByText('Regrettable')).toBeNull();
  expect(screen.getByText('Indeed')).toBeTruthy();
});

it("marks the video's creator, and not a member who took their name", async () => {
  const namesake = aUser({ handle: 'copycat', displayName: video.creator.displayName });
  await openComments(
    aComment('Fake', { author: namesake }),
    aComment('Real', { author: video.creator }),
  );
  const rows = await screen.findAllByTestId('comment');
  expect(rows.map((row) => within(row).queryAllByText('Creator').length)).toEqual([0, 1]);
  expect(screen.getByText(`@${namesake.handle}`)).toBeTruthy();
});

it('loads the rest of the replies when asked', async () => {
  const replies = ['r1', 'r2', 'r3', 'r4', 'r5'].map((text) => aComment(text));
  fakeServer.on(api.listReplies, aPage(replies));
  await openComments(aComment('Top', { replies: replies.slice(0, 3), replyCount: 5 }));
  await press('View 2 more replies');
  await screen.findByText('r5');
  expect(screen.getAllByText(/^r\d$/)).toHaveLength(5);
  expect(screen.queryByText(/more repl/)).toBeNull();
});

it("takes a reported member's videos out of the cache, on the device too", async () => {
  const saved = async () => (await AsyncStorage.getItem('server-cache')) ?? '';
  const scam = aVideo({ caption: 'Scam', creator: bo });
  fakeServer.on(api.getFeed, aPage([scam, video]));
  fakeServer.on(api.report, ({ body }) => ({
    ...body,
    id: randomUUID(),
    reporterId: me.id,
    status: 'open' as const,
  }));
  await renderScreen(() => (
    <>
      <Cards />
      <ReportSheet visible target={{ type: 'user', id: bo.id }} onClose={() => {}} />
    </>
  ));
  await waitFor(async () => expect(await saved()).toContain(scam.id));
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  await press('Scam or fake goods', 'radio');
  await typeInto('Details (optional)', 'Fake logo');
  await press('Send report');

  await waitFor(async () => expect(await saved()).not.toContain(scam.id));
  expect(await saved()).toContain(video.id);
  expect(screen.queryByText('Scam: 0', { includeHiddenElements: true })).toBeNull();
  expect(fakeServer.calls(api.getFeed)).toHaveLength(1);
  expect(fakeServer.calls(api.report)[0]?.body.reason).toBe('Scam or fake goods: Fake logo');
});
