import { defineMessages } from '@/context';

export const setupMessages = defineMessages({
  en: {
    business: 'Business details',
    businessHint:
      'Buyers see these before they pay. They can wait, but your sales are paid out only once they are here.',
    fields: {
      name: 'Business name',
      representative: 'Representative',
      registrationNo: 'Business registration number',
      mailOrderNo: 'Mail-order registration number (optional)',
      address: 'Business address',
      phone: 'Business phone',
    },
    addressHint: 'Returned goods are sent here.',
    account: 'Payout account',
    accountHint: 'This can wait too. Payouts start once our team has checked it.',
  },
  ko: {
    business: '사업자 정보',
    businessHint:
      '구매자가 결제 전에 보는 정보예요. 나중에 입력해도 되지만, 입력해야 판매 대금을 받을 수 있어요.',
    fields: {
      name: '상호',
      representative: '대표자',
      registrationNo: '사업자등록번호',
      mailOrderNo: '통신판매업 신고번호(선택)',
      address: '사업장 주소',
      phone: '사업장 전화번호',
    },
    addressHint: '반품 상품을 받을 주소예요.',
    account: '정산 계좌',
    accountHint: '나중에 등록해도 돼요. 운영팀이 계좌를 확인하면 정산이 시작돼요.',
  },
});
