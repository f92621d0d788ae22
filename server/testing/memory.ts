import { readFileSync } from 'node:fs';

const SAMPLE_MS = 10;

/** Empty for a process that has just ended, and on a system with no /proc. */
function readProc(file: string): string {
  try {
    return readFileSync(`/proc/${file}`, 'utf8');
  } catch {
    return '';
  }
}

function ownMegabytes(pid: string): number {
  return Number(/^RssAnon:\s+(\d+) kB/m.exec(readProc(`${pid}/status`))?.[1] ?? 0) / 1024;
}

function megabytesWithChildren(pid: number): number {
  const children = readProc(`${pid}/task/${pid}/children`).split(' ').filter(Boolean);
  // Between fork and exec, a child shows its parent's memory as its own.
  const programs = children.filter((id) => readProc(`${id}/comm`) !== readProc(`${pid}/comm`));
  return [String(pid), ...programs].reduce((sum, id) => sum + ownMegabytes(id), 0);
}

/**
 * The most resident memory that a process and the programs it runs held during `work`, which unlike
 * the heap counts buffers, sharp and ffmpeg. Only Linux tells; elsewhere it is 0.
 */
export async function peakMegabytes(pid: number, work: () => Promise<unknown>): Promise<number> {
  let peak = 0;
  const sample = (): void => void (peak = Math.max(peak, megabytesWithChildren(pid)));
  const sampling = setInterval(sample, SAMPLE_MS);
  await work().finally(() => clearInterval(sampling));
  sample();
  return peak;
}
