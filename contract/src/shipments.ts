import * as yup from 'yup';

import { plainText, text } from './fields';
import type { Localized } from './localized';

interface Carrier {
  name: Localized;
  /** What any way of writing its name holds. */
  mark: RegExp;
  /** Its tracking page, up to the number. */
  page: string;
}

export const CARRIERS: Carrier[] = [
  {
    name: { en: 'CJ Logistics', ko: 'CJ대한통운' },
    mark: /cj|대한통운/i,
    page: 'https://trace.cjlogistics.com/next/tracking.html?wblNo=',
  },
  {
    name: { en: 'Korea Post', ko: '우체국택배' },
    mark: /korea ?post|epost|우체국/i,
    page: 'https://service.epost.go.kr/trace.RetrieveDomRigiTraceList.comm?sid1=',
  },
  {
    name: { en: 'Hanjin', ko: '한진택배' },
    mark: /hanjin|한진/i,
    page: 'https://www.hanjin.com/kor/CMS/DeliveryMgr/WaybillResult.do?mCode=MN038&schLang=KR&wblnumText2=',
  },
  {
    name: { en: 'Lotte', ko: '롯데택배' },
    mark: /lotte|롯데/i,
    page: 'https://www.lotteglogis.com/home/reservation/tracking/linkView?InvNo=',
  },
  {
    name: { en: 'Logen', ko: '로젠택배' },
    mark: /logen|로젠/i,
    page: 'https://www.ilogen.com/web/personal/trace/',
  },
];

export function findCarrier(name: string): Carrier | undefined {
  return CARRIERS.find(({ mark }) => mark.test(plainText(name)));
}

const withoutHyphens = (trackingNo: string): string => trackingNo.replace(/-/g, '');

/** Full-width characters and dashes become plain ones; spaces and invisible marks go. */
export function foldTrackingNo(typed: string): string {
  return plainText(typed)
    .replace(/\s/g, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .toUpperCase();
}

const ROUNDED_BY_A_SPREADSHEET = /^\d([.,]\d+)?E\+\d+$/;
const TRACKING_NO = /^(?=(.*\d){5})[A-Z\d]{8,}$/;

const ROUNDED_TRACKING_NO: Localized = {
  en: 'A spreadsheet has rounded this number. Format the cell as text and enter it again',
  ko: '엑셀이 번호를 반올림했어요. 셀 서식을 텍스트로 바꾸고 다시 입력해 주세요',
};

export const shipmentSchema = yup.object({
  carrier: text(40).required(),
  trackingNo: text(40)
    .transform((typed: unknown) => (typeof typed === 'string' ? foldTrackingNo(typed) : typed))
    .required()
    .test('shape', (value, { createError }) => {
      if (!value || TRACKING_NO.test(withoutHyphens(value))) return true;
      const message = ROUNDED_BY_A_SPREADSHEET.test(value)
        ? ROUNDED_TRACKING_NO
        : {
            en: 'Enter the whole tracking number: 8 or more digits and letters',
            ko: '운송장 번호를 끝까지 입력해 주세요. 숫자와 영문 8자 이상이에요',
          };
      return createError({ message });
    }),
});
export type Shipment = yup.InferType<typeof shipmentSchema>;

type Parcel = Record<keyof Shipment, string | null>;

/** The same for every way of writing one parcel's carrier and number. */
export function parcelKey({ carrier, trackingNo }: Parcel): string {
  const name = findCarrier(carrier ?? '')?.name.en ?? carrier;
  return `${name} ${withoutHyphens(foldTrackingNo(trackingNo ?? ''))}`;
}

/** The carrier's own page for the parcel, if we know the carrier. */
export function trackingUrl({ carrier, trackingNo }: Parcel): string | undefined {
  const known = findCarrier(carrier ?? '');
  if (!known || !trackingNo) return undefined;
  return known.page + encodeURIComponent(withoutHyphens(foldTrackingNo(trackingNo)));
}
