import {
  api,
  type Claim,
  describeUnits,
  explanationSchema,
  flag,
  formatWon,
  integer,
  keptLines,
  limits,
  type Localized,
  type Order,
  type OrderLine,
  totalKrw,
} from '@bogosa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';

import { DialogButton } from '../../parts/Dialog';
import { Checkbox, Field, FieldProblem } from '../../parts/Field';
import { Form } from '../../parts/Form';
import { call } from '../../services/api';
import { useTranslator } from '../../text/language';
import { words } from './words';

interface DecisionProps {
  label: Localized;
  look: 'primary' | 'danger';
  warning: Localized;
  decide(body: { note: string }): Promise<unknown>;
}

function Decision({ label, look, warning, decide }: DecisionProps): ReactNode {
  const { t } = useTranslator();
  return (
    <DialogButton label={label} look={look}>
      {(close) => (
        <Form
          schema={explanationSchema}
          initial={{ note: '' }}
          submit={decide}
          submitLabel={label}
          onClose={close}
        >
          <p>{t(warning)}</p>
          <Field name="note" label={words.note} />
        </Form>
      )}
    </DialogButton>
  );
}

export function ClaimDecisions({ claim: { id, status, dueKrw } }: { claim: Claim }): ReactNode {
  const amount = formatWon(dueKrw);
  return (
    <div className="row">
      <Decision
        label={{ en: `Refund ${amount}`, ko: `${amount} 환불` }}
        look="primary"
        warning={{
          en: "The buyer gets the money back, out of the seller's share and the commission. This is final.",
          ko: '판매자 몫과 수수료에서 구매자에게 환불돼요. 되돌릴 수 없어요.',
        }}
        decide={(body) => call(api.upholdClaim, { params: { id }, body })}
      />
      {status === 'disputed' && (
        <Decision
          label={{ en: 'Reject claim', ko: '요청 기각' }}
          look="danger"
          warning={{
            en: 'The buyer gets nothing back, and cannot claim on these units again.',
            ko: '환불되지 않고, 구매자는 같은 상품으로 다시 요청할 수 없어요.',
          }}
          decide={(body) => call(api.rejectClaim, { params: { id }, body })}
        />
      )}
    </div>
  );
}

const refundFormSchema = explanationSchema.shape({
  isOutOfStock: flag(),
  quantities: yup
    .array(integer(0, limits.checkout.qty).required())
    .required()
    .test('some', { en: 'Enter the units to refund', ko: '환불할 수량을 입력해 주세요' }, (all) =>
      all.some((qty) => qty > 0),
    ),
});

function unitsOf(lines: OrderLine[], quantities: number[]): OrderLine[] {
  return lines
    .map((line, place) => ({ ...line, qty: quantities[place] ?? 0 }))
    .filter(({ qty }) => qty > 0);
}

function RefundTotal({ lines }: { lines: OrderLine[] }): ReactNode {
  const { t } = useTranslator();
  const amount = formatWon(totalKrw(unitsOf(lines, useWatch({ name: 'quantities' }))));
  return (
    <strong role="status">
      {t({ en: `The buyer gets ${amount} back`, ko: `환불 금액 ${amount}` })}
    </strong>
  );
}

const OUT_OF_STOCK = {
  en: 'The seller has none: do not put them back on sale',
  ko: '재고가 없어요 (재고로 되돌리지 않기)',
};

function RefundForm({
  order,
  kept,
  onClose,
}: {
  order: Order;
  kept: OrderLine[];
  onClose(): void;
}): ReactNode {
  return (
    <Form
      schema={refundFormSchema}
      initial={{ note: '', isOutOfStock: false, quantities: kept.map(() => 0) }}
      submitLabel={{ en: 'Refund', ko: '환불' }}
      onClose={onClose}
      submit={({ note, isOutOfStock, quantities }, { idempotencyKey }) => {
        const items = unitsOf(kept, quantities).map(({ productId, option, qty }) => ({
          productId,
          option,
          qty,
        }));
        const { status, refundedKrw } = order;
        const body = { items, note, restock: !isOutOfStock, status, refundedKrw };
        return call(api.refundOrder, { params: { id: order.id }, body, idempotencyKey });
      }}
    >
      {kept.map((line, place) => (
        <Field
          key={place}
          type="number"
          min={0}
          max={line.qty}
          name={`quantities.${place}`}
          label={describeUnits(line)}
        />
      ))}
      <FieldProblem name="quantities" />
      <Field name="note" label={words.note} />
      {order.status === 'paid' && <Checkbox name="isOutOfStock" label={OUT_OF_STOCK} />}
      <RefundTotal lines={kept} />
    </Form>
  );
}

const cancelFormSchema = refundFormSchema.omit(['quantities']);

function CancelForm({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const amount = formatWon(order.totalKrw - order.refundedKrw);
  return (
    <Form
      schema={cancelFormSchema}
      initial={{ note: '', isOutOfStock: false }}
      submitLabel={{ en: `Refund ${amount}`, ko: `${amount} 환불` }}
      onClose={onClose}
      submit={({ note, isOutOfStock }) =>
        call(api.cancelOrderAsOperator, {
          params: { id: order.id },
          body: { note, reason: isOutOfStock ? 'out_of_stock' : 'other' },
        })
      }
    >
      <Field name="note" label={words.note} />
      <Checkbox name="isOutOfStock" label={OUT_OF_STOCK} />
    </Form>
  );
}

export function OrderActions({ order }: { order: Order }): ReactNode {
  const kept = keptLines(order.items);
  if (!order.paymentRef || kept.length === 0) return null;
  return (
    <div className="row">
      <DialogButton label={{ en: 'Refund units', ko: '수량 골라 환불' }}>
        {(close) => <RefundForm order={order} kept={kept} onClose={close} />}
      </DialogButton>
      {order.status === 'paid' && (
        <DialogButton label={{ en: 'Cancel order', ko: '주문 취소' }} look="danger">
          {(close) => <CancelForm order={order} onClose={close} />}
        </DialogButton>
      )}
    </div>
  );
}
