import type { ComponentProps, ReactElement } from 'react';
import { Screen } from '@/components';
import { useEarningToasts } from '../hooks/useEarningToasts';
import { refetchStudio } from '../hooks/useEarningUpdates';
import { FreshnessTag } from './FreshnessTag';

/** A screen of the studio: it says how fresh its figures are, and announces each earning. */
export function StudioFrame(props: ComponentProps<typeof Screen>): ReactElement {
  useEarningToasts();
  return <Screen actions={<FreshnessTag />} onRefresh={refetchStudio} {...props} />;
}
