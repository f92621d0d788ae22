export type MediaProblem =
  'not_media' | 'cut_short' | 'no_picture' | 'unknown_codec' | 'too_many_pixels';

export class UnusableMediaError extends Error {
  constructor(readonly problem: MediaProblem) {
    super(problem);
  }
}
