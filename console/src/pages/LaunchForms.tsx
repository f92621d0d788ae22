import {
  api,
  BUSINESS_LABELS,
  businessInputSchema,
  type Marketplace,
  type Policies,
  policiesInputSchema,
  POLICY_TITLES,
  supportInputSchema,
} from '@bogosa/contract';
import { type ReactNode, useRef } from 'react';

import { Field } from '../parts/Field';
import { Form } from '../parts/Form';
import { call, Objection } from '../services/api';

/** What operators have written so far. */
export interface Written {
  marketplace: Marketplace;
  policies: Policies;
}

type FormProps = Written & { onClose(): void };

const REPUBLISHED = {
  en: 'Another version of this text has been published meanwhile. Read it at its public address, or publish again to replace it.',
  ko: '그사이 이 글의 다른 버전이 게시됐어요. 공개 주소에서 먼저 확인해 주세요. 다시 게시하면 덮어써요.',
};

export function PoliciesForm({ policies, onClose }: FormProps): ReactNode {
  const seen = useRef(policies);
  const publish = async (changes: Partial<Policies>): Promise<unknown> => {
    const [before, latest] = [seen.current, await call(api.getPolicies)];
    seen.current = latest;
    const replacesUnseen = (name: 'terms' | 'privacy'): boolean =>
      name in changes && ![before[name], changes[name]].includes(latest[name]);
    if (replacesUnseen('terms') || replacesUnseen('privacy')) throw new Objection(REPUBLISHED);
    return call(api.publishPolicies, { body: changes });
  };
  return (
    <Form
      schema={policiesInputSchema}
      initial={policies}
      submit={(_values, { changes }) => publish(changes)}
      submitLabel={{ en: 'Publish', ko: '게시' }}
      onClose={onClose}
    >
      <Field name="terms" label={POLICY_TITLES.terms} rows={8} />
      <Field name="privacy" label={POLICY_TITLES.privacy} rows={8} />
    </Form>
  );
}

export function SupportForm({ marketplace, onClose }: FormProps): ReactNode {
  return (
    <Form
      schema={supportInputSchema}
      initial={{ supportContact: marketplace.supportContact ?? '' }}
      submit={(_values, { changes }) => call(api.editMarketplace, { body: changes })}
      onClose={onClose}
    >
      <Field
        name="supportContact"
        label={{
          en: 'E-mail address, and any phone and hours',
          ko: '이메일 주소 (전화번호와 운영 시간은 선택)',
        }}
      />
    </Form>
  );
}

export function BusinessForm({ marketplace: { business }, onClose }: FormProps): ReactNode {
  return (
    <Form
      schema={businessInputSchema}
      initial={business ?? {}}
      submit={async (values, { changes }) => {
        // The details are checked and stored whole, so the changes go onto the latest ones.
        const latest = (await call(api.getMarketplace)).business ?? values;
        return call(api.editMarketplace, { body: { business: { ...latest, ...changes } } });
      }}
      onClose={onClose}
    >
      {Object.entries(BUSINESS_LABELS).map(([name, label]) => (
        <Field key={name} name={name} label={label} />
      ))}
    </Form>
  );
}
