import { openAsBlob } from 'node:fs';

import { everyone, MEMBERS } from '../outcomes';
import { PHOTO } from '../world';
import { at, type Rows } from './rows';

export const mediaRows = {
  uploadMedia: [
    MEMBERS,
    async () => {
      const body = new FormData();
      body.set('file', await openAsBlob(PHOTO), 'photo.jpg');
      return { body };
    },
  ],
  // With no signature, a raw clip and a followers-only video are there for nobody.
  getMedia: [everyone(404), (w) => at(w.clip())],
  getVideoFile: [everyone(404), (w) => at(w.video())],
  getSmallVideoFile: [everyone(404), (w) => at(w.video())],
  getVideoCover: [everyone(404), (w) => at(w.video())],
} satisfies Rows;
