import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, StrictMode, useEffect } from 'react';
import { createRoot } from 'react-dom/client';

import { SignIn } from './pages/SignIn';
import { queries } from './services/api';
import { useSession } from './services/session';
import { Shell } from './Shell';
import { useLanguage } from './text/language';

function Console(): ReactNode {
  const { session } = useSession();
  const { language } = useLanguage();
  useEffect(() => void (document.documentElement.lang = language), [language]);
  return session ? <Shell /> : <SignIn />;
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queries}>
      <Console />
    </QueryClientProvider>
  </StrictMode>,
);
