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
import type { ReactNode } from 'react';

import { Field } from '../parts/Field';
import { Form } from '../parts/Form';
import { call } from '../services/api';

/** What operators have written so far. */
export interface Written {
  marketplace: Marketplace;
  policies: Policies;
}

type FormProps = Written & { onClose(): void };

export function PoliciesForm({ policies, onClose }: FormProps): ReactNode {
  return (
    <Form
      schema={policiesInputSchema}
      initial={policies}
      submit={(_values, { changes }) => call(api.publishPolicies, { body: changes })}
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
