import { defineMessages } from '@/context';

export const messages = defineMessages({
  en: {
    photos: 'Photos',
    addPhotos: 'Add photos',
    cover: 'Cover',
    makeCover: (position: number) => `Make photo ${position} the cover`,
    removePhoto: (position: number) => `Remove photo ${position}`,
    uploading: (position: number) => `Uploading photo ${position}`,
    photosHint: 'The first photo is the cover. Tap another to move it to the front.',
    photosUnfinished: 'Retry or remove the photos that failed to upload',
  },
  ko: {
    photos: '사진',
    addPhotos: '사진 추가',
    cover: '대표',
    makeCover: (position) => `${position}번째 사진을 대표로`,
    removePhoto: (position) => `${position}번째 사진 삭제`,
    uploading: (position) => `${position}번째 사진 올리는 중`,
    photosHint: '첫 사진이 대표 사진이에요. 다른 사진을 누르면 맨 앞으로 옮겨요.',
    photosUnfinished: '올리지 못한 사진을 다시 올리거나 삭제해 주세요',
  },
});
