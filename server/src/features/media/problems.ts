import path from 'node:path';

import type { Localized } from '@bogosa/contract';

import { Refusal } from '../../platform/refusal';

const PROBLEMS = {
  no_file: {
    en: 'Send one file, as the multipart field "file"',
    ko: '파일 하나를 multipart의 "file" 필드로 보내 주세요',
  },
  not_media: {
    en: "This file isn't a video or photo we can read. Use MP4, MOV, WebM, JPEG, PNG or HEIC",
    ko: '읽을 수 없는 파일이에요. MP4, MOV, WebM, JPEG, PNG, HEIC 파일을 올려 주세요',
  },
  cut_short: {
    en: 'This file is incomplete or damaged: it seems to be cut short. Save it again and retry',
    ko: '파일이 중간에 잘렸거나 손상됐어요. 다시 저장한 뒤 올려 주세요',
  },
  no_picture: {
    en: 'This file has no picture, only sound',
    ko: '화면 없이 소리만 있는 파일이에요',
  },
  unknown_codec: {
    en: "This video's codec isn't supported. Save it as H.264 or HEVC",
    ko: '지원하지 않는 코덱이에요. H.264나 HEVC로 저장해 주세요',
  },
  too_many_pixels: {
    en: 'The resolution is too high. Use up to 8K video or a 110-megapixel photo',
    ko: '해상도가 너무 높아요. 영상은 8K, 사진은 1억 1천만 화소까지 올릴 수 있어요',
  },
  media_missing: {
    en: "A file isn't among your uploads. Add it again",
    ko: '업로드한 파일을 찾을 수 없어요. 다시 추가해 주세요',
  },
} satisfies Record<string, Localized>;

export function unusable(problem: keyof typeof PROBLEMS): Refusal {
  return new Refusal(400, problem, PROBLEMS[problem]);
}

export function programMissing(program: string): Refusal {
  const name = path.basename(program);
  return new Refusal(503, 'program_missing', {
    en: `This server can't process the video until ${name} is installed on it`,
    ko: `서버에 ${name} 프로그램이 설치되지 않아 영상을 처리할 수 없어요`,
  });
}
