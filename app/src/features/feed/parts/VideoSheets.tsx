import type { Video } from '@bogosa/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Column, Sheet } from '@/components';
import { useMessages } from '@/context';
import { CommentsSheet } from '@/features/comments';
import { askToSignIn } from '@/navigation';
import { OwnVideoSheet, ReportSheet } from '@/navigation/later';
import { useMyId } from '@/services/session';
import { useOpenProduct } from '../hooks/useOpenProduct';
import type { Playhead } from '../hooks/usePlayback';
import { messages } from '../messages';
import { OptionsSheet } from './OptionsSheet';
import { ProductChip } from './ProductChip';
import { CommissionLabel } from './ProductRail';
import { WhySheet } from './WhySheet';

export type SheetName = 'comments' | 'products' | 'options' | 'why' | 'edit' | 'report';
export type OpenSheet = (name: SheetName) => void;

export interface ShownSheet {
  name: SheetName;
  video: Video;
  playhead: Playhead;
}

interface Sheets {
  shown: ShownSheet | null;
  show: (sheet: ShownSheet) => void;
  close: () => void;
}

export function useVideoSheets(): Sheets {
  const [shown, show] = useState<ShownSheet | null>(null);
  const close = useCallback(() => show(null), []);
  // A sheet is a modal, and would stay above whichever screen came next.
  useFocusEffect(useCallback(() => close, [close]));
  return { shown, show, close };
}

/** For the card that can open that sheet once a visitor has signed in. */
export const sheetAction = (videoId: string): string => `sheet ${videoId}`;

interface VideoSheetsProps {
  sheets: Sheets;
  videos: Video[];
  onRemoved?: () => void;
}

/** Rendered beside the pager, not in it, so that nothing done in a sheet reaches it. */
export function VideoSheets({
  sheets: { shown, show, close },
  videos,
  onRemoved,
}: VideoSheetsProps): ReactElement | null {
  const isMember = useMyId() !== undefined;
  if (!shown) return null;
  const video = videos.find(({ id }) => id === shown.video.id) ?? shown.video;
  const signInFor: OpenSheet = (name) =>
    askToSignIn(undefined, { name: sheetAction(video.id), args: [name] });
  const open: OpenSheet = isMember ? (name) => show({ ...shown, name }) : signInFor;

  switch (shown.name) {
    case 'comments':
      return (
        <CommentsSheet
          video={video}
          onClose={close}
          onSignIn={isMember ? undefined : () => signInFor('comments')}
        />
      );
    case 'report':
      return <ReportSheet visible target={{ type: 'video', id: video.id }} onClose={close} />;
    case 'why':
      return <WhySheet video={video} onClose={close} />;
    case 'products':
      return <ProductsSheet video={video} playhead={shown.playhead} onClose={close} />;
    case 'edit':
      return <OwnVideoSheet video={video} onClose={close} onRemoved={onRemoved} />;
    case 'options':
      return <OptionsSheet video={video} openSheet={open} onClose={close} onRemoved={onRemoved} />;
  }
}

function ProductsSheet({
  video,
  playhead,
  onClose,
}: Omit<ShownSheet, 'name'> & { onClose: () => void }): ReactElement {
  const text = useMessages(messages);
  const openProduct = useOpenProduct(video.id, playhead);
  return (
    <Sheet visible title={text.allProducts} onClose={onClose}>
      <Column gap="sm">
        {video.products.map((product) => (
          <ProductChip key={product.id} product={product} onPress={() => openProduct(product.id)} />
        ))}
      </Column>
      <CommissionLabel />
    </Sheet>
  );
}
