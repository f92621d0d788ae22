import { SEOUL_OFFSET_MS } from '@bogosa/contract';
import { useFormats } from '@/context';
import { serverNow } from '@/services/api';

interface SeoulTime {
  day: (time: string) => string;
  dayAndTime: (time: string) => string;
}

/** With no zone named, it reads as the device's own, and so is shown as it is written. */
function onSeoulsClock(time: string): string {
  return new Date(Date.parse(time) + SEOUL_OFFSET_MS).toISOString().replace('Z', '');
}

export function seoulToday(): string {
  return new Date(serverNow() + SEOUL_OFFSET_MS).toISOString().slice(0, 10);
}

/** Statements go by Seoul's days and months, wherever the device is. */
export function useSeoulTime(): SeoulTime {
  const formats = useFormats();
  const day = (time: string): string => formats.day(onSeoulsClock(time));
  return { day, dayAndTime: (time) => `${day(time)} ${formats.time(onSeoulsClock(time))}` };
}
