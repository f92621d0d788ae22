import { formatWon, type Language, type ProductSummary } from '@bogosa/contract';
import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import relativeTime from 'dayjs/plugin/relativeTime';
import { useLanguage } from './language';

dayjs.extend(relativeTime);

type Moment = string | number | Date;

export interface Formats {
  /** 12,345 */
  number: (value: number) => string;
  /** 12.3K, or 1.2만 */
  count: (value: number) => string;
  /** ₩39,000, or from ₩39,000 */
  price: (product: Pick<ProductSummary, 'priceKrw' | 'hasPriceRange'>) => string;
  /** Jan 6, 2027 */
  date: (moment: Moment) => string;
  /** Jan 6 */
  day: (moment: Moment) => string;
  /** Jan 6, 2027, 3:04 PM */
  dateTime: (moment: Moment) => string;
  /** 3:04 PM */
  time: (moment: Moment) => string;
  /** 5 minutes ago */
  ago: (moment: Moment) => string;
  /** 1:05, from milliseconds */
  clock: (ms: number) => string;
}

interface Conventions {
  patterns: Record<'date' | 'day' | 'dateTime' | 'time', string>;
  /** Largest first. Hermes has no compact notation on iOS, so the units are spelled out. */
  units: [size: number, suffix: string][];
  from: (price: string) => string;
}

function formatsFor(language: Language, { patterns, units, from }: Conventions): Formats {
  const at = (moment: Moment): dayjs.Dayjs => dayjs(moment).locale(language);
  return {
    number: (value) => value.toLocaleString(language),
    count: (value) => {
      const [size, suffix] = units.find(([unit]) => value >= unit) ?? [1, ''];
      return `${Math.floor((value * 10) / size) / 10}${suffix}`;
    },
    price: ({ priceKrw, hasPriceRange }) =>
      hasPriceRange ? from(formatWon(priceKrw)) : formatWon(priceKrw),
    date: (moment) => at(moment).format(patterns.date),
    day: (moment) => at(moment).format(patterns.day),
    dateTime: (moment) => at(moment).format(patterns.dateTime),
    time: (moment) => at(moment).format(patterns.time),
    // A device whose clock runs behind must not say "in a few seconds".
    ago: (moment) => at(Math.min(dayjs(moment).valueOf(), Date.now())).fromNow(),
    clock: (ms) => {
      const seconds = Math.max(0, Math.round(ms / 1000));
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
  };
}

const formats: Record<Language, Formats> = {
  en: formatsFor('en', {
    patterns: {
      date: 'MMM D, YYYY',
      day: 'MMM D',
      dateTime: 'MMM D, YYYY, h:mm A',
      time: 'h:mm A',
    },
    units: [
      [1e9, 'B'],
      [1e6, 'M'],
      [1e3, 'K'],
    ],
    from: (price) => `from ${price}`,
  }),
  ko: formatsFor('ko', {
    patterns: {
      date: 'YYYY년 M월 D일',
      day: 'M월 D일',
      dateTime: 'YYYY년 M월 D일 A h:mm',
      time: 'A h:mm',
    },
    units: [
      [1e8, '억'],
      [1e4, '만'],
      [1e3, '천'],
    ],
    from: (price) => `${price}부터`,
  }),
};

export function formatsIn(language: Language): Formats {
  return formats[language];
}

export function useFormats(): Formats {
  return formatsIn(useLanguage());
}
