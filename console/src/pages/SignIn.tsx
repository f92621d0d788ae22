import { api, operatorSignInSchema } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { Field } from '../parts/Field';
import { Form } from '../parts/Form';
import { LanguageSwitch } from '../parts/LanguageSwitch';
import { call } from '../services/api';
import { useSession } from '../services/session';
import { common } from '../text/common';
import { useTranslator } from '../text/language';

const HINT = {
  en: 'For operators only. Accounts are made on the server, with this command:',
  ko: '운영자 전용이에요. 계정은 서버에서 이 명령으로 만들어요.',
};

export function SignIn(): ReactNode {
  const { t } = useTranslator();
  return (
    <main className="sign-in">
      <div className="card stack">
        <h1>{t(common.brand)}</h1>
        <p className="muted">
          {t(HINT)} <code>bogosa operator add</code>
        </p>
        <Form
          schema={operatorSignInSchema}
          initial={{ name: '', password: '' }}
          submitLabel={{ en: 'Sign in', ko: '로그인' }}
          submit={async (body) =>
            useSession.setState({ session: await call(api.signInOperator, { body }) })
          }
        >
          <Field
            name="name"
            label={{ en: 'Name', ko: '이름' }}
            autoComplete="username"
            autoCapitalize="none"
          />
          <Field
            name="password"
            label={{ en: 'Password', ko: '비밀번호' }}
            type="password"
            autoComplete="current-password"
          />
        </Form>
        <LanguageSwitch />
      </div>
    </main>
  );
}
