import type { Language, Subtitle } from '@bogosa/contract';

interface Speech {
  /** 16 kHz mono PCM, in a scratch folder that the transcriber may write to. */
  wavFile: string;
  language: Language;
  signal: AbortSignal;
}

export interface Transcriber {
  /** The words or phrases heard, in order. Rejects if it cannot transcribe this language. */
  transcribe(speech: Speech): Promise<Subtitle[]>;
}
