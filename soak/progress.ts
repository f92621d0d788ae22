import { MINUTE_MS } from '@bogosa/contract';

const STUCK_MINUTES = 5;

/** Says each minute how far a round has come, and ends the run if it comes no further. */
export interface Progress {
  reach(stage: string): void;
  end(): void;
}

export function watchProgress(round: string): Progress {
  let current = 'starting';
  const telling = setInterval(() => console.log(`${round}: ${current}`), MINUTE_MS);
  const patience = setTimeout(() => {
    console.error(`${round}: stuck for ${STUCK_MINUTES} minutes, ${current}`);
    process.exit(1);
  }, STUCK_MINUTES * MINUTE_MS);
  return {
    reach(stage) {
      current = stage;
      patience.refresh();
    },
    end() {
      clearInterval(telling);
      clearTimeout(patience);
    },
  };
}
