import type { SharedKind } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { useMessages } from '@/context';
import { share, shareMessages } from '@/services/share';
import { IconButton } from './IconButton';

export function ShareButton({ kind, id }: { kind: SharedKind; id: string }): ReactElement {
  const text = useMessages(shareMessages);
  return (
    <IconButton
      icon="share-social-outline"
      label={text.share}
      onPress={() => void share(kind, id)}
    />
  );
}
