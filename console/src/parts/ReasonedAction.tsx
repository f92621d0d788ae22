import { api, type Localized, reasonSchema } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { call } from '../services/api';
import { useTranslator } from '../text/language';
import { DialogButton } from './Dialog';
import { Field } from './Field';
import { Form } from './Form';

interface ReasonedActionProps {
  label: Localized;
  warning: Localized;
  run(body: { reason: string }): Promise<unknown>;
}

/** An action against a member, who is shown its reason. */
export function ReasonedAction({ label, warning, run }: ReasonedActionProps): ReactNode {
  const { t } = useTranslator();
  return (
    <DialogButton label={label} look="danger">
      {(close) => (
        <Form
          schema={reasonSchema}
          initial={{ reason: '' }}
          submit={run}
          submitLabel={label}
          onClose={close}
        >
          <p>{t(warning)}</p>
          <Field
            name="reason"
            label={{ en: 'Reason, which they will read', ko: '회원에게 보여 줄 사유' }}
          />
        </Form>
      )}
    </DialogButton>
  );
}

export function SuspendAction({
  member: { id, handle },
}: {
  member: { id: string; handle: string };
}): ReactNode {
  return (
    <ReasonedAction
      label={{ en: 'Suspend', ko: '이용 정지' }}
      warning={{
        en: `Until you lift it, @${handle} cannot publish, list, comment or send messages. Their videos, products and comments are hidden, and their payouts wait.`,
        ko: `해제할 때까지 @${handle} 님은 영상, 상품, 댓글, 메시지를 올릴 수 없어요. 올린 영상, 상품, 댓글은 숨겨지고 정산은 보류돼요.`,
      }}
      run={(body) => call(api.suspendMember, { params: { id }, body })}
    />
  );
}
