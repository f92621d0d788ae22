import { api } from '@bogosa/contract';
import { useEffect, type ReactElement } from 'react';
import { usePreloading } from '@/components/deferred';
import { useApiQuery } from '@/services/api';
import { updateMe } from '@/services/session';
import { useSocketConnection } from '@/services/socket';
import { backgrounds } from './features';

/** Everything that runs for a signed-in member whichever screen is showing. */
export function SignedInServices(): ReactElement {
  useSocketConnection();
  usePreloading();

  // The account may have changed on another device since it was saved on this one.
  const { data: account } = useApiQuery(api.getMe);
  useEffect(() => account && updateMe(account), [account]);

  return (
    <>
      {backgrounds.map((Background, index) => (
        <Background key={index} />
      ))}
    </>
  );
}
