import { chooseFiles } from '../../e2e/support/files';
import { button } from '../../e2e/support/locators';
import { CLIP } from '../../server/testing/world';
import type { Stage } from '../stage';
import {
  answering,
  bothEnds,
  goOffline,
  press,
  scrollToEnd,
  showing,
  type Step,
  view,
  type View,
} from './view';

const importClips: Step = async (page) => {
  await chooseFiles(button(page, /^(Library|앨범)/), [CLIP, CLIP]);
  await page.getByRole('radio').nth(1).waitFor();
};
const denyCamera: Step = (page) => page.context().grantPermissions(['microphone']);
const toSubtitles = [importClips, press(/Subtitles|자막/, 'tab')];
const toPublish = [...toSubtitles, press(/^(Next|다음)$/)];
const publish = press(/^(Publish|게시)$/);
const awaitRender: Step = (page) =>
  page.getByRole('button', { name: /^(Watch it|영상 보기)/ }).waitFor();
const findPublished: Step = (page) =>
  page.route('/videos', (route) =>
    route.fulfill({ status: 409, json: { code: 'already_published', message: '' } }),
  );

const showCharts = showing(/^(Performance|성과)/);
const editMoments = press(/^(Edit moments|등장 구간 수정)/);

export function creatorViews(stage: Stage): View[] {
  const { creator, newCreator, newShopper, video, draftId, failedId, extremes } = stage;
  return [
    ...bothEnds(view('studio', creator, 'studio')),
    { ...view('studio-charts', creator, 'studio?days=90'), scroll: showCharts },
    {
      ...view('studio-table', creator, 'studio', press(/^(Show as a table|표로 보기)/)),
      scroll: showCharts,
    },
    {
      ...view('studio-when', creator, 'studio'),
      scroll: showing(/^(When you get it|언제 받나요)/),
    },
    view('studio-offline', creator, 'studio', goOffline),
    view('studio-empty', newCreator, 'studio'),
    view('studio-closed', newShopper, 'studio'),
    ...bothEnds(view('studio-longest', extremes.member, 'studio')),
    view('studio-videos', creator, 'studio/videos'),
    ...bothEnds(view('studio-video', creator, `studio/videos/${video.id}`)),
    view('studio-timeline', creator, `studio/videos/${stage.manyTagged.id}`),
    {
      ...view('studio-timeline-links', creator, `studio/videos/${stage.manyTagged.id}`),
      scroll: showing(/^(From shared links|공유 링크로)/),
    },
    view(
      'moment',
      creator,
      `studio/videos/${stage.manyTagged.id}`,
      editMoments,
      press(/^비타민 세럼 30ml\s?1/),
    ),
    {
      ...view('moments', creator, `studio/videos/${stage.manyTagged.id}`, editMoments),
      scroll: scrollToEnd,
    },
    view(
      'studio-video-tags',
      creator,
      `studio/videos/${video.id}`,
      press(/^(Edit tags|태그 수정)/),
    ),
    ...bothEnds(
      view('studio-video-longest', extremes.member, `studio/videos/${extremes.video.id}`),
    ),
    view('statement', creator, 'studio/statement'),
    view('statement-month', creator, 'studio/statement', press(/^(By month|월별)/, 'tab')),
    view('statement-empty', newCreator, 'studio/statement'),
    view('statement-longest', extremes.member, 'studio/statement'),
    view('payouts', creator, 'studio/payouts'),
    view('payouts-first', newCreator, 'studio/payouts'),

    view('editor-closed', newShopper, 'editor'),
    view('editor-empty', creator, 'editor'),
    view('editor-denied', creator, 'editor', denyCamera, press(/^(Camera|카메라)/)),
    ...bothEnds(view('editor-clips', creator, 'editor', importClips)),
    view('editor-style', creator, 'editor', importClips, press(/Style|스타일/, 'tab')),
    view('editor-subtitles', creator, 'editor', ...toSubtitles),
    view('editor-subtitle', creator, 'editor', ...toSubtitles, press(/^(Add subtitle|자막 추가)/)),
    view(
      'editor-subtitled',
      creator,
      'editor',
      ...toSubtitles,
      press(/^(Add subtitle|자막 추가)/),
      (page) =>
        page.getByRole('textbox').first().fill('오늘 산 수분 크림, 정말 촉촉하고 끈적임이 없어요'),
      press(/^(Save|저장)$/),
    ),
    view('publish', creator, 'editor', ...toPublish),
    { ...view('publish-offline', creator, 'editor', ...toPublish, goOffline), scroll: scrollToEnd },
    view('publish-tags', creator, 'editor', ...toPublish, press(/^(Tag products|상품 태그하기)/)),
    view(
      'publish-uploading',
      creator,
      'editor',
      ...toPublish,
      answering('/media/upload', 'never'),
      publish,
    ),
    view(
      'publish-failed',
      creator,
      'editor',
      ...toPublish,
      answering('/media/upload', 'badly'),
      publish,
    ),
    {
      ...view(
        'publish-replace',
        stage.publisher,
        'editor',
        ...toPublish,
        findPublished,
        publish,
        (page) => page.getByRole('alertdialog').waitFor(),
      ),
      isLoading: true,
    },
    view('publish-done', stage.publisher, 'editor', ...toPublish, publish, awaitRender),
    view('drafts', creator, 'editor', importClips, (page) => page.goto('drafts')),
    view('drafts-empty', newCreator, 'drafts'),
    view('own-draft', creator, `videos/${draftId}`),
    view('own-failed', creator, `videos/${failedId}`),
    view(
      'own-video',
      creator,
      `videos/${video.id}`,
      press(/^(More|더 보기)$/),
      press(/^(Edit video|영상 수정)/),
    ),
  ];
}
