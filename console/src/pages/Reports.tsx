import {
  api,
  isDeletedMember,
  type ReportedContent,
  type ReportStatus,
  type ReviewedReport,
} from '@bogosa/contract';
import { type ReactNode, useState } from 'react';

import { Action, FinalAction } from '../parts/Action';
import { Chips } from '../parts/Chips';
import { Intro } from '../parts/Intro';
import { PagedList } from '../parts/PagedList';
import { ProductRow } from '../parts/ProductRow';
import { ReasonedAction, SuspendAction } from '../parts/ReasonedAction';
import { Summary } from '../parts/Summary';
import { Tag } from '../parts/Tag';
import { call } from '../services/api';
import { common } from '../text/common';
import { useTranslator } from '../text/language';
import { memberLabel } from '../text/members';

const STATUS = {
  open: { en: 'Open', ko: '처리 전' },
  resolved: { en: 'Resolved', ko: '처리 완료' },
};
const EMPTY = {
  open: { en: 'No reports are waiting.', ko: '처리할 신고가 없어요.' },
  resolved: { en: 'No report has been resolved yet.', ko: '처리한 신고가 아직 없어요.' },
};
const TARGET = {
  video: { en: 'Video', ko: '영상' },
  comment: { en: 'Comment', ko: '댓글' },
  message: { en: 'Message', ko: '메시지' },
  user: { en: 'Member', ko: '회원' },
};
const REMOVALS = {
  video: undefined,
  comment: { endpoint: api.takeDownComment, label: { en: 'Remove comment', ko: '댓글 삭제' } },
  message: { endpoint: api.takeDownMessage, label: { en: 'Remove message', ko: '메시지 삭제' } },
  user: undefined,
};

const FOR_GOOD = {
  en: 'It is removed for everyone, and its owner cannot bring it back.',
  ko: '모든 회원에게서 삭제되고, 작성자도 되돌릴 수 없어요.',
};

function Content({ content }: { content: ReportedContent }): ReactNode {
  const { author, text, video, products } = content;
  return (
    <div className="inset row top">
      {video && <video src={video.url} poster={video.coverUrl} controls preload="none" />}
      <div className="stack grow">
        <strong>{memberLabel(author)}</strong>
        {text && <p className="typed">{text}</p>}
        {products.map((product) => (
          <ProductRow key={product.id} product={product} />
        ))}
      </div>
    </div>
  );
}

export function ReportCard({ report }: { report: ReviewedReport }): ReactNode {
  const { time } = useTranslator();
  const { id, targetType, targetId, content, status } = report;
  const isUp = content !== null && !content.isRemoved;
  const removal = isUp ? REMOVALS[targetType] : undefined;

  return (
    <>
      <Summary
        title={report.reason}
        detail={`@${report.reporterHandle} · ${time(report.createdAt)}`}
      >
        <Tag label={TARGET[targetType]} />
        {content?.isAuthorSuspended && <Tag label={common.suspended} tone="bad" />}
        {!isUp && <Tag label={{ en: 'Removed', ko: '삭제됨' }} tone="bad" />}
      </Summary>
      {content && <Content content={content} />}
      <div className="row">
        {status === 'open' && (
          <Action
            label={{ en: 'Resolve', ko: '처리 완료로 표시' }}
            look="primary"
            run={() => call(api.resolveReport, { params: { id } })}
          />
        )}
        {isUp && targetType === 'video' && (
          <ReasonedAction
            label={{ en: 'Remove video', ko: '영상 삭제' }}
            warning={FOR_GOOD}
            run={(body) => call(api.takeDownVideo, { params: { id: targetId }, body })}
          />
        )}
        {removal && (
          <FinalAction
            label={removal.label}
            warning={FOR_GOOD}
            run={() => call(removal.endpoint, { params: { id: targetId } })}
          />
        )}
        {content?.isAuthorSuspended === false && !isDeletedMember(content.author) && (
          <SuspendAction member={content.author} />
        )}
      </div>
    </>
  );
}

export function Reports(): ReactNode {
  const [status, setStatus] = useState<ReportStatus>('open');
  return (
    <>
      <Intro
        hint={{
          en: 'What a member reports is already hidden from them. Resolve leaves it up for everyone else.',
          ko: '신고한 회원에게는 이미 보이지 않아요. 처리 완료로 표시하면 다른 회원에게는 계속 보여요.',
        }}
      />
      <Chips labels={STATUS} chosen={status} onChoose={setStatus} />
      <PagedList
        queryKey={['reports', status]}
        load={(cursor) => call(api.listReports, { query: { status, cursor } })}
        empty={EMPTY[status]}
      >
        {(report) => <ReportCard report={report} />}
      </PagedList>
    </>
  );
}
