import { formatWon, type CartItem } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components';
import { useMessages } from '@/context';
import type { Basket } from '../hooks/useCart';
import type { LineProblem } from '../lines';
import { messages } from '../messages';

interface ProblemNoticeProps {
  item: CartItem;
  problem: LineProblem;
  basket: Basket;
  disabled: boolean;
}

/** Says what is wrong with a line, beside the one tap that puts it right. */
export function ProblemNotice({
  item,
  problem,
  basket,
  disabled,
}: ProblemNoticeProps): ReactElement {
  const text = useMessages(messages);
  const notice = (
    tone: 'warning' | 'danger',
    message: string,
    label: string,
    fix: () => void,
  ): ReactElement => (
    <Notice
      tone={tone}
      message={message}
      action={<Button compact tone={tone} label={label} disabled={disabled} onPress={fix} />}
    />
  );

  switch (problem.kind) {
    case 'repriced': {
      const { priceKrw } = problem;
      const message = text.priceChanged(formatWon(item.unitPriceKrw), formatWon(priceKrw));
      return notice('warning', message, text.accept, () =>
        basket.change({ ...item, unitPriceKrw: priceKrw }),
      );
    }
    case 'short': {
      const qty = problem.available;
      return notice('warning', text.onlyLeft(qty), text.take(qty), () =>
        basket.change({ ...item, qty }),
      );
    }
    default:
      return notice('danger', text[problem.kind], text.remove, () => basket.remove(item));
  }
}
