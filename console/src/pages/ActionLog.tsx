import { api, type Localized, type OperatorAction } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { PagedList } from '../parts/PagedList';
import { Summary } from '../parts/Summary';
import { call } from '../services/api';
import { common } from '../text/common';
import { useTranslator } from '../text/language';
import { memberLabel } from '../text/members';

const ACTIONS: Record<OperatorAction, Localized> = {
  sign_in: { en: 'Signed in', ko: '로그인' },
  resolve_report: { en: 'Resolved a report', ko: '신고 처리' },
  remove_video: { en: 'Removed a video', ko: '영상 삭제' },
  remove_comment: { en: 'Removed a comment', ko: '댓글 삭제' },
  remove_message: { en: 'Removed a message', ko: '메시지 삭제' },
  hide_product: { en: 'Hid a product', ko: '상품 숨김' },
  suspend_member: { en: 'Suspended a member', ko: '회원 이용 정지' },
  lift_suspension: { en: 'Lifted a suspension', ko: '이용 정지 해제' },
  remove_all_comments: { en: "Removed all of a member's comments", ko: '회원 댓글 전체 삭제' },
  refuse_word: { en: 'Refused a word', ko: '금칙어 추가' },
  allow_word: { en: 'Allowed a word', ko: '금칙어 해제' },
  publish_policies: { en: 'Saved the terms and privacy policy', ko: '약관·개인정보 처리방침 저장' },
  edit_marketplace: { en: "Edited the marketplace's details", ko: '운영사 정보 수정' },
  edit_preference_item: { en: 'Edited a preference item', ko: '관심사 항목 수정' },
  save_preset: { en: 'Saved a preset', ko: '프리셋 저장' },
  save_recipe: { en: 'Saved a recipe', ko: '레시피 저장' },
  view_payout_account: { en: 'Viewed an account number', ko: '계좌번호 조회' },
  verify_payout_account: { en: 'Verified a payout account', ko: '정산 계좌 확인' },
  record_payout: { en: 'Recorded a payout', ko: '지급 기록' },
  open_payout_run: { en: 'Opened a payout run', ko: '정산 시작' },
  download_bank_file: { en: 'Downloaded a bank file', ko: '이체 파일 내려받기' },
  mark_run_paid: { en: 'Marked a run paid', ko: '정산 전체 지급 완료' },
  mark_payout_paid: { en: 'Marked a payout paid', ko: '지급 완료 기록' },
  mark_payout_failed: { en: 'Marked a payout failed', ko: '지급 실패 기록' },
  set_payday: { en: 'Set the payout day', ko: '정산일 설정' },
  cancel_order: { en: 'Cancelled an order', ko: '주문 취소' },
  refund_order: { en: 'Refunded units of an order', ko: '주문 환불' },
  uphold_claim: { en: 'Refunded a claim', ko: '환불 요청 승인' },
  reject_claim: { en: 'Rejected a claim', ko: '환불 요청 기각' },
  retry_refund: { en: 'Retried a refund', ko: '환불 재시도' },
  retry_render: { en: 'Retried a render', ko: '영상 처리 재시도' },
};

export function ActionLog(): ReactNode {
  const { time } = useTranslator();
  return (
    <PagedList
      queryKey={['actions']}
      load={(cursor) => call(api.listOperatorActions, { query: { cursor } })}
      empty={common.none}
    >
      {({ action, operatorName, at, targetName, memberHandle }) => (
        <Summary title={ACTIONS[action]} detail={`${operatorName} · ${time(at)}`}>
          <p className="typed">
            {[targetName, memberHandle && memberLabel({ handle: memberHandle })]
              .filter(Boolean)
              .join(' · ')}
          </p>
        </Summary>
      )}
    </PagedList>
  );
}
