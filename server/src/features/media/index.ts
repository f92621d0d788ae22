export { probeClip, type ClipFacts } from './probe';
export {
  isProgramMissing,
  plainInput,
  runProgram,
  type MediaPrograms,
  type RunOptions,
} from './programs';

export { claimMedia, imageUrl } from './claim';
