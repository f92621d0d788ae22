import { loadPhoneLibrary } from '@bogosa/contract';
import { deferred, inSheet } from '@/components/deferred';

/** The screens and sheets that the feed can start without. */
export const later = deferred('screens', async () => {
  const [parts] = await Promise.all([import('./laterParts'), loadPhoneLibrary()]);
  return parts;
});

export const OwnVideoSheet = later.standIn('OwnVideoSheet', inSheet);
export const ReportSheet = later.standIn('ReportSheet', inSheet);
