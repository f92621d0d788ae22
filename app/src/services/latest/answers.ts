import {
  api,
  productSchema,
  profileSchema,
  videoSchema,
  type Endpoint,
  type Page,
  type QueryOf,
  type Video,
} from '@bogosa/contract';
import type * as yup from 'yup';
import { isNotFound } from '@/services/api/errors';
import type { Request } from '@/services/api/http';
import { tick } from './LatestState';
import { dropVideo, latest } from './states';

/** What an answer holds of one kind, going by the contract: one of them, or a page of them. */
function declaredAs<Item>(
  schema: yup.ISchema<Item>,
  { response }: Endpoint,
  answer: unknown,
): Item[] {
  if (response === schema) return [answer as Item];
  const { fields } = (response ?? {}) as { fields?: { items?: { innerType?: unknown } } };
  return fields?.items?.innerType === schema ? (answer as Page<Item>).items : [];
}

export function videosIn(endpoint: Endpoint, { query }: Request, answer: unknown): Video[] {
  if (endpoint !== api.search) return declaredAs(videoSchema, endpoint, answer);
  const { type = 'videos' } = (query ?? {}) as QueryOf<typeof api.search>;
  return type === 'videos' ? (answer as Page<Video>).items : [];
}

function learn(endpoint: Endpoint, input: Request, answer: unknown, askedAt: number): void {
  const videos = videosIn(endpoint, input, answer);
  const products = [
    ...declaredAs(productSchema, endpoint, answer),
    ...videos.flatMap((video) => video.products),
  ];
  const members = [
    ...declaredAs(profileSchema, endpoint, answer),
    ...videos.map(({ creatorId, isFollowed }) => ({ id: creatorId, isFollowed })),
  ];
  const byId = <Thing extends { id: string }>(thing: Thing): [string, Thing] => [thing.id, thing];
  latest.videos.learn(videos.map(byId), askedAt);
  latest.products.learn(products.map(byId), askedAt);
  latest.members.learn(members.map(byId), askedAt);
}

/** Makes a call. Whatever it tells of a video, a product or a member then shows on every screen. */
export async function learningFrom<Answer>(
  endpoint: Endpoint,
  input: Request,
  send: () => Promise<Answer>,
): Promise<Answer> {
  const askedAt = tick();
  const videoId = input.params?.id ?? '';
  try {
    const answer = await send();
    if (endpoint === api.removeVideo) dropVideo(videoId);
    learn(endpoint, input, answer, askedAt);
    return answer;
  } catch (error) {
    if (endpoint === api.getVideo && isNotFound(error)) dropVideo(videoId);
    throw error;
  }
}
