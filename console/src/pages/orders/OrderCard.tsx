import {
  type ClaimDetails,
  describeUnits,
  formatPhone,
  formatWon,
  isUndecided,
  lineTotalKrw,
  type Localized,
  type ReviewedOrder,
} from '@bogosa/contract';
import type { ReactNode } from 'react';

import { Summary } from '../../parts/Summary';
import { Tag } from '../../parts/Tag';
import { useTranslator } from '../../text/language';
import { memberLabel } from '../../text/members';
import { ClaimDecisions, OrderActions } from './OrderActions';
import { CLAIM_REASONS, CLAIM_STATUSES, MOVES, REFUND_CAUSES, STATES, words } from './words';

function Words({
  writer,
  note,
}: {
  writer: Localized;
  note: Localized | string | null;
}): ReactNode {
  const { t } = useTranslator();
  if (!note) return null;
  return (
    <p className="typed">
      <strong>{t(writer)}: </strong>
      {t(note)}
    </p>
  );
}

const UNANSWERED = { en: '(did not answer in time)', ko: '(기한 안에 답하지 않았어요)' };

function ClaimBox({ claim }: { claim: ClaimDetails }): ReactNode {
  const { t, time } = useTranslator();
  return (
    <div className="inset stack">
      <Summary
        title={`${t(CLAIM_REASONS[claim.reason])} · ${formatWon(claim.amountKrw)}`}
        detail={[...claim.items.map(describeUnits), time(claim.createdAt)].join(' · ')}
      >
        <Tag
          label={CLAIM_STATUSES[claim.status]}
          tone={isUndecided(claim) ? 'waiting' : 'neutral'}
        />
      </Summary>
      <Words writer={words.buyer} note={claim.note} />
      <div className="row">
        {claim.photoUrls.map((url, place) => (
          <a key={url} href={url} target="_blank" rel="noreferrer">
            <img
              className="photo"
              src={url}
              loading="lazy"
              alt={t({ en: `Photo ${place + 1}`, ko: `사진 ${place + 1}` })}
            />
          </a>
        ))}
      </div>
      <Words
        writer={words.seller}
        note={claim.sellerNote ?? (claim.status === 'disputed' ? UNANSWERED : null)}
      />
      <Words writer={words.operator} note={claim.operatorNote} />
      {isUndecided(claim) && <ClaimDecisions claim={claim} />}
    </div>
  );
}

type Fact = [name: Localized | string, value: string | null | undefined];

function Facts({ title, facts }: { title: Localized; facts: Fact[] }): ReactNode {
  const { t } = useTranslator();
  return (
    <div>
      <h3>{t(title)}</h3>
      <dl className="facts">
        {facts.map(
          ([name, value], place) =>
            value && (
              <div key={place}>
                <dt className="muted">{t(name)}</dt>
                <dd className="typed">{value}</dd>
              </div>
            ),
        )}
      </dl>
    </div>
  );
}

function useHistory(order: ReviewedOrder): Fact[] {
  const { t, time } = useTranslator();
  const steps: [at: string | null, ...what: (Localized | string | null)[]][] = [
    ...order.history.map(({ at, move }) => [at, MOVES[move]] as [string, Localized]),
    [order.addressChangedAt, { en: 'Address changed', ko: '배송지 변경' }],
    [order.shipmentCorrectedAt, { en: 'Shipment corrected', ko: '운송장 수정' }],
  ];
  for (const { createdAt, disputedAt, endedAt, status } of order.claims) {
    steps.push([createdAt, STATES.claimed], [disputedAt, STATES.disputed]);
    if (status !== 'refunded') steps.push([endedAt, CLAIM_STATUSES[status]]);
  }
  for (const {
    createdAt,
    cause,
    amountKrw,
    items,
    cancelReason,
    note,
    refundedAt,
  } of order.refunds) {
    const why = cancelReason === 'out_of_stock' ? words.outOfStock : null;
    const owed = refundedAt ? null : { en: 'not yet paid by the provider', ko: '결제사 처리 대기' };
    steps.push([
      createdAt,
      REFUND_CAUSES[cause],
      formatWon(amountKrw),
      ...items.map(describeUnits),
      why,
      note,
      owed,
    ]);
  }
  return steps
    .flatMap(([at, ...what]) =>
      at ? { at, what: what.flatMap((part) => (part ? t(part) : [])) } : [],
    )
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at))
    .map(({ at, what }) => [time(at), what.join(' · ')]);
}

function Details({ order }: { order: ReviewedOrder }): ReactNode {
  const { address, proceeds, paymentRef, refundedKrw } = order;
  const share = (amountKrw = 0): string | null => paymentRef && formatWon(amountKrw);
  return (
    <div className="stack">
      <Facts
        title={{ en: 'Money', ko: '금액' }}
        facts={[
          ...order.items.map((line): Fact => [describeUnits(line), formatWon(lineTotalKrw(line))]),
          [{ en: 'Taken', ko: '결제 금액' }, formatWon(paymentRef ? order.totalKrw : 0)],
          [{ en: 'Refunded', ko: '환불' }, share(-refundedKrw)],
          [{ en: "Creators' commission", ko: '크리에이터 수수료' }, share(proceeds?.commissionKrw)],
          [{ en: "Seller's share", ko: '판매자 몫' }, share(proceeds?.netKrw)],
          [{ en: 'Payment reference', ko: '결제 번호' }, paymentRef],
        ]}
      />
      <Facts
        title={{ en: 'Delivery', ko: '배송' }}
        facts={[
          [
            { en: 'Recipient', ko: '받는 분' },
            address && `${address.recipient} · ${formatPhone(address.phone)}`,
          ],
          [
            { en: 'Address', ko: '주소' },
            address &&
              [address.line1, address.line2, `(${address.postcode})`].filter(Boolean).join(' '),
          ],
          [
            { en: 'Parcel', ko: '운송장' },
            [order.carrier, order.trackingNo].filter(Boolean).join(' '),
          ],
        ]}
      />
      <Facts title={{ en: 'History', ko: '이력' }} facts={useHistory(order)} />
      {order.claims
        .filter((claim) => !isUndecided(claim))
        .map((claim) => (
          <ClaimBox key={claim.id} claim={claim} />
        ))}
      <OrderActions order={order} />
    </div>
  );
}

export function OrderCard({ order }: { order: ReviewedOrder }): ReactNode {
  const { t, time } = useTranslator();
  const seller = memberLabel({ ...order.seller, displayName: order.shopName });
  return (
    <>
      <Summary
        title={`${order.number} · ${formatWon(order.totalKrw)}`}
        detail={`${t(words.buyer)} ${memberLabel(order.buyer)} · ${t(words.seller)} ${seller} · ${time(order.createdAt)}`}
      >
        {order.isLate && <Tag label={STATES.late} tone="bad" />}
        <Tag label={STATES[order.status]} />
      </Summary>
      {order.claims.filter(isUndecided).map((claim) => (
        <ClaimBox key={claim.id} claim={claim} />
      ))}
      <details>
        <summary>{t({ en: 'Money, history and actions', ko: '금액, 이력, 조치' })}</summary>
        <Details order={order} />
      </details>
    </>
  );
}
