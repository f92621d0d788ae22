import { api, type MemberFilter, type ReviewedMember } from '@bogosa/contract';
import { type ReactNode, useState } from 'react';

import { Action, FinalAction } from '../parts/Action';
import { Button } from '../parts/Button';
import { Chips } from '../parts/Chips';
import { PagedList } from '../parts/PagedList';
import { SuspendAction } from '../parts/ReasonedAction';
import { SearchBox } from '../parts/SearchBox';
import { Summary } from '../parts/Summary';
import { Tag } from '../parts/Tag';
import { call } from '../services/api';
import { common } from '../text/common';
import { useTranslator } from '../text/language';
import { memberLabel } from '../text/members';
import { ReportCard } from './Reports';

const FILTERS = {
  all: { en: 'All', ko: '전체' },
  suspended: common.suspended,
};

function MemberCard({ member }: { member: ReviewedMember }): ReactNode {
  const { time } = useTranslator();
  const [showsReports, setShowsReports] = useState(false);
  const { id, handle, shopName, suspension, reportCount, commentCount } = member;
  const joined = time(member.createdAt);
  return (
    <>
      <Summary
        title={[memberLabel(member), shopName].filter(Boolean).join(' · ')}
        detail={{
          en: `Joined ${joined} · Comments: ${commentCount} · Reports: ${reportCount}`,
          ko: `가입 ${joined} · 댓글 ${commentCount}개 · 신고 ${reportCount}건`,
        }}
      >
        {suspension && <Tag label={FILTERS.suspended} tone="bad" />}
      </Summary>
      {suspension && (
        <p className="inset typed">{`${suspension.reason} · ${time(suspension.since)}`}</p>
      )}
      <div className="row">
        {suspension ? (
          <Action
            label={{ en: 'Lift suspension', ko: '정지 해제' }}
            run={() => call(api.liftSuspension, { params: { id } })}
          />
        ) : (
          <SuspendAction member={member} />
        )}
        {commentCount > 0 && (
          <FinalAction
            label={{ en: 'Remove all comments', ko: '댓글 모두 삭제' }}
            warning={{
              en: `Every comment by @${handle} is removed for good.`,
              ko: `@${handle} 님의 댓글이 모두 삭제되고 되돌릴 수 없어요.`,
            }}
            run={() => call(api.takeDownCommentsOf, { params: { id } })}
          />
        )}
        {reportCount > 0 && (
          <Button
            label={{ en: 'Show reports', ko: '신고 내역' }}
            look="plain"
            aria-expanded={showsReports}
            onClick={() => setShowsReports(!showsReports)}
          />
        )}
      </div>
      {showsReports && (
        <PagedList
          queryKey={['reports', id]}
          load={(cursor) => call(api.listReports, { query: { memberId: id, cursor } })}
          empty={common.none}
        >
          {(report) => <ReportCard report={report} />}
        </PagedList>
      )}
    </>
  );
}

export function Members(): ReactNode {
  const [q, setQ] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');
  return (
    <>
      <SearchBox
        label={{ en: 'Search by handle, name or shop', ko: '아이디, 이름, 상점명으로 검색' }}
        value={q}
        onChange={setQ}
      />
      <Chips labels={FILTERS} chosen={filter} onChoose={setFilter} />
      <PagedList
        queryKey={['members', q, filter]}
        load={(cursor) => call(api.reviewMembers, { query: { q, filter, cursor } })}
        empty={{ en: 'No member matches.', ko: '찾는 회원이 없어요.' }}
      >
        {(member) => <MemberCard member={member} />}
      </PagedList>
    </>
  );
}
