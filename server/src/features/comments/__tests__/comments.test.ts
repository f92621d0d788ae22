import { api, MINUTE_MS } from '@bogosa/contract';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';

import { openShop, publishVideo, type TestMember } from '../../../../testing';
import { hideFromMember } from '../../accounts';
import { videoStats } from '../../videos';
import { comments, eraseCommentsOf, removeComment } from '..';

const shop = await openShop();
afterAll(() => shop.close());

async function scene(visibility: 'public' | 'followers' = 'public') {
  const [creator, ann, bo] = [await shop.creator(), await shop.member(), await shop.member()];
  const { id: videoId } = await publishVideo(shop, creator, { visibility });
  return {
    creator,
    ann,
    bo,
    videoId,
    post: (member: TestMember, text: string, parentId?: string) =>
      member.call(api.postComment, { body: { videoId, text, parentId } }),
    list: async (member: TestMember) =>
      (await member.call(api.listComments, { query: { videoId } })).items,
    counts: async () =>
      (await shop.context.db.select().from(videoStats).where(eq(videoStats.videoId, videoId)))[0],
  };
}

const remove = (member: TestMember, { id }: { id: string }) =>
  member.call(api.deleteComment, { params: { id } });
const texts = (items: { text: string }[] = []) => items.map(({ text }) => text);

describe('threads', () => {
  test('a reply to a reply attaches to the top-level comment', async () => {
    const { ann, bo, post, list } = await scene();
    const top = await post(ann, 'Is it sticky?');
    const reply = await post(bo, 'Not at all', top.id);
    expect(await post(ann, 'Thanks', reply.id)).toMatchObject({ parentId: top.id });

    const [thread, ...others] = await list(bo);
    expect(others).toEqual([]);
    expect(thread).toMatchObject({ id: top.id, replyCount: 2, author: { id: ann.id } });
    expect(texts(thread?.replies)).toEqual(['Not at all', 'Thanks']);
  });

  test('a deleted comment is erased, and shows as deleted only while replies remain', async () => {
    const { ann, bo, post, list, videoId, counts } = await scene();
    const top = await post(ann, 'Regrettable');
    const reply = await post(bo, 'Indeed', top.id);
    await remove(ann, await post(ann, 'Alone'));
    await remove(ann, top);
    expect(await list(bo)).toMatchObject([
      {
        id: top.id,
        deleted: true,
        text: '',
        author: null,
        authorId: null,
        replies: [{ id: reply.id }],
      },
    ]);
    expect(await counts()).toMatchObject({ comments: 1 });

    await remove(bo, reply);
    expect(await list(bo)).toEqual([]);
    expect(await shop.context.db.$count(comments, eq(comments.videoId, videoId))).toBe(0);
    const late = { body: { videoId, text: 'Late', parentId: top.id } };
    expect(await bo.refusal(api.postComment, late)).toMatchObject({ status: 404 });
  });

  test("only its author or the video's creator deletes a comment, and a double delete counts once", async () => {
    const { creator, ann, bo, post, counts } = await scene();
    await remove(creator, await post(bo, 'Heckle'));
    const params = { id: (await post(ann, 'Mine')).id };
    await post(ann, 'Stays');
    expect(await bo.refusal(api.deleteComment, { params })).toMatchObject({ status: 404 });
    const answers = await Promise.all([1, 2, 3].map(() => ann.send(api.deleteComment, { params })));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 404, 404]);
    expect(await counts()).toMatchObject({ comments: 1, reactions: 1 });
  });

  test('a comment sent again under its key is stored once, as it was last worded', async () => {
    const { ann, list, videoId, counts } = await scene();
    const send = (text) =>
      ann.send(api.postComment, { body: { videoId, text }, idempotencyKey: 'k' });
    await Promise.all([send('Helo'), send('Helo'), send('Helo')]);
    const comment = await (await send('Hello')).json();
    expect(await list(ann)).toEqual([{ ...comment, text: 'Hello' }]);
    expect(await counts()).toMatchObject({ comments: 1 });

    await remove(ann, comment);
    expect([(await send('Hello')).status, await list(ann)]).toEqual([404, []]);
  });

  test('a reply that races the deletion of its parent is never orphaned', async () => {
    const { ann, bo, post, list, videoId, counts } = await scene();
    let kept = 0;
    for (let round = 0; round < 8; round++) {
      const top = await post(ann, 'Going');
      const body = { videoId, text: 'Wait', parentId: top.id };
      const [reply] = await Promise.all([bo.send(api.postComment, { body }), remove(ann, top)]);
      expect([201, 404]).toContain(reply.status);
      if (reply.ok) kept++;
    }
    expect((await list(bo)).flatMap(({ replies }) => replies)).toHaveLength(kept);
    expect(await counts()).toMatchObject({ comments: kept });
  });

  test('comments page newest first and replies oldest first', async () => {
    const { ann, bo, post, videoId } = await scene();
    const top = await post(ann, 'c0');
    for (let n = 1; n <= 22; n++) {
      shop.clock.advance(MINUTE_MS);
      await post(ann, `c${n}`);
      await post(bo, `r${n}`, top.id);
    }
    const first = await bo.call(api.listComments, { query: { videoId } });
    const rest = await bo.call(api.listComments, {
      query: { videoId, cursor: first.nextCursor ?? '' },
    });
    expect(first.items).toHaveLength(20);
    expect([texts(rest.items), rest.nextCursor]).toEqual([['c2', 'c1', 'c0'], null]);
    expect(rest.items[2]).toMatchObject({ replyCount: 22 });
    expect(texts(rest.items[2]?.replies)).toEqual(['r1', 'r2', 'r3']);

    const params = { id: top.id };
    const { nextCursor } = await bo.call(api.listReplies, { params });
    const last = await bo.call(api.listReplies, { params, query: { cursor: nextCursor ?? '' } });
    expect(texts(last.items)).toEqual(['r21', 'r22']);
  });
});

describe('limits', () => {
  test('text is composed, and 500 code points fit', async () => {
    const { ann, post, videoId } = await scene();
    expect((await post(ann, ` ${'한'.repeat(500).normalize('NFD')} `)).text).toBe('한'.repeat(500));
    expect((await post(ann, '😀'.repeat(500))).text).toBe('😀'.repeat(500));
    for (const text of ['a'.repeat(501), '   ', 'a\0b', 7]) {
      expect(await ann.refusal(api.postComment, { body: { videoId, text } })).toMatchObject({
        status: 400,
      });
    }
  });

  test('a member may post 10 comments a minute, even all at once', async () => {
    const { ann, post, videoId } = await scene();
    const burst = Array.from({ length: 13 }, () =>
      ann.send(api.postComment, { body: { videoId, text: 'Hi' } }),
    );
    const statuses = (await Promise.all(burst)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(10).fill(201), 429, 429, 429]);
    shop.clock.advance(MINUTE_MS);
    expect(await post(ann, 'Again')).toMatchObject({ text: 'Again' });
  });

  test("a comment implies a view, and the creator's own is no engagement", async () => {
    const { creator, ann, post, counts } = await scene();
    await post(ann, 'One');
    await post(ann, 'Two');
    await post(creator, 'Thank you');
    expect(await counts()).toMatchObject({ views: 1, comments: 3, reactions: 2 });
  });

  test("at most 3 of one member's comments are engagement, however they come and go", async () => {
    const { ann, bo, post, counts } = await scene();
    const written = await Promise.all(Array.from({ length: 10 }, () => post(ann, 'Wow')));
    await post(bo, 'Nice');
    expect(await counts()).toMatchObject({ comments: 11, reactions: 4 });
    await Promise.all(written.slice(2).map((comment) => remove(ann, comment)));
    expect(await counts()).toMatchObject({ comments: 3, reactions: 3 });
  });
});

describe('who sees what', () => {
  test('whoever cannot see the video can neither read nor write its comments', async () => {
    const { creator, ann, post, list, videoId } = await scene('followers');
    const { id } = await post(creator, 'For followers');
    const refusals = [
      await ann.refusal(api.listComments, { query: { videoId } }),
      await ann.refusal(api.listReplies, { params: { id } }),
      await ann.refusal(api.postComment, { body: { videoId, text: 'Hi' } }),
    ];
    expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404]);
    await ann.call(api.follow, { params: { id: creator.id } });
    expect(texts(await list(ann))).toEqual(['For followers']);
  });

  test("a reply cannot name another video's comment", async () => {
    const [here, there] = [await scene(), await scene()];
    const { id: parentId } = await there.post(there.ann, 'Elsewhere');
    const body = { videoId: here.videoId, text: 'Hi', parentId };
    expect(await here.ann.refusal(api.postComment, { body })).toMatchObject({ status: 404 });
  });

  test('a reported comment, and all by a reported member, are hidden from the reporter alone', async () => {
    const { creator, ann, bo, post, list } = await scene();
    const top = await post(creator, 'Ask away');
    const rude = await post(creator, 'Rude', top.id);
    await post(bo, 'Spam', top.id);
    await post(creator, 'Fine', top.id);
    const gone = await post(creator, 'Gone');
    await post(bo, 'More spam', gone.id);
    await remove(creator, gone);
    await post(bo, 'Spam on top');
    await hideFromMember(shop.context.db, ann.id, { targetType: 'comment', targetId: rude.id });
    await hideFromMember(shop.context.db, ann.id, { targetType: 'user', targetId: bo.id });

    expect(await list(ann)).toMatchObject([
      { id: top.id, replyCount: 1, replies: [{ text: 'Fine' }] },
    ]);
    expect(texts((await ann.call(api.listReplies, { params: { id: top.id } })).items)).toEqual([
      'Fine',
    ]);
    expect(await list(creator)).toHaveLength(3);
  });

  test("reporting a comment leaves other people's replies, one's own included", async () => {
    const { creator, ann, bo, post, list } = await scene();
    const rude = await post(bo, 'Rude');
    const own = await post(ann, 'Please stop', rude.id);
    await ann.call(api.report, {
      body: { targetType: 'comment', targetId: rude.id, reason: 'Rude' },
    });
    await post(creator, 'Sorry about that', own.id);

    const [thread] = await list(ann);
    expect(thread).toMatchObject({ text: '', author: null, deleted: false, replyCount: 2 });
    const { items } = await ann.call(api.listReplies, { params: { id: rude.id } });
    expect(texts(items)).toEqual(['Please stop', 'Sorry about that']);
  });

  test("a block keeps a member out of the blocker's comments and followers, until it is undone", async () => {
    const { creator, ann, bo, post, videoId } = await scene();
    const statusOf = async (member, parentId) =>
      (await member.send(api.postComment, { body: { videoId, text: 'Boo', parentId } })).status;
    const [host, heckler] = [{ params: { id: creator.id } }, { params: { id: bo.id } }];
    await bo.call(api.follow, host);
    await creator.call(api.block, heckler);
    expect(await statusOf(bo)).toBe(403);
    expect(await bo.call(api.getProfile, host)).toMatchObject({ isFollowed: false });
    expect(await bo.refusal(api.follow, host)).toMatchObject({ status: 403 });

    await creator.call(api.unblock, heckler);
    await ann.call(api.block, heckler);
    expect(await statusOf(bo)).toBe(201);
    expect(await statusOf(bo, (await post(ann, 'Lovely')).id)).toBe(403);
  });

  test("removal by an operator and erasure keep others' replies and the counts", async () => {
    const { creator, ann, bo, post, list, counts } = await scene();
    const answered = await post(ann, 'Answered');
    await post(bo, 'Stays', answered.id);
    await post(ann, 'Own reply', (await post(ann, 'Own thread')).id);
    const abusive = await post(bo, 'Abusive');
    await shop.context.transaction(async (tx) => {
      await removeComment(tx, abusive.id);
      await eraseCommentsOf(tx, ann.id);
    });
    expect(await list(creator)).toMatchObject([
      { deleted: true, replyCount: 1, replies: [{ text: 'Stays' }] },
    ]);
    expect(await counts()).toMatchObject({ comments: 1, reactions: 1 });
  });
});
