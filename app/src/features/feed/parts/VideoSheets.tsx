import type { Video } from '@bogosa/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Column, Sheet } from '@/components';
import { useMessages } from '@/context';
import { CommentsSheet } from '@/features/comments';
import { OwnVideoSheet } from '@/features/editor';
import { ReportSheet } from '@/features/reports';
import { useOpenProduct } from '../hooks/useOpenProduct';
import { messages } from '../messages';
import { OptionsSheet } from './OptionsSheet';
import { ProductChip } from './ProductChip';
import { CommissionLabel } from './ProductRail';
import { WhySheet } from './WhySheet';

type SheetName = 'comments' | 'products' | 'options' | 'why' | 'edit' | 'report';
export type OpenSheet = (name: SheetName, video: Video) => void;

interface Sheets {
  shown: { name: SheetName; video: Video } | null;
  open: OpenSheet;
  close: () => void;
}

export function useVideoSheets(): Sheets {
  const [shown, setShown] = useState<Sheets['shown']>(null);
  const open = useCallback<OpenSheet>((name, video) => setShown({ name, video }), []);
  const close = useCallback(() => setShown(null), []);
  // A sheet is a modal, and would stay above whichever screen came next.
  useFocusEffect(useCallback(() => close, [close]));
  return { shown, open, close };
}

interface VideoSheetsProps {
  sheets: Sheets;
  videos: Video[];
  onRemoved?: () => void;
}

/** Rendered beside the pager, not in it, so that nothing done in a sheet reaches it. */
export function VideoSheets({
  sheets: { shown, open, close },
  videos,
  onRemoved,
}: VideoSheetsProps): ReactElement | null {
  if (!shown) return null;
  const video = videos.find(({ id }) => id === shown.video.id) ?? shown.video;

  switch (shown.name) {
    case 'comments':
      return <CommentsSheet video={video} onClose={close} />;
    case 'report':
      return <ReportSheet visible target={{ type: 'video', id: video.id }} onClose={close} />;
    case 'why':
      return <WhySheet video={video} onClose={close} />;
    case 'products':
      return <ProductsSheet video={video} onClose={close} />;
    case 'edit':
      return <OwnVideoSheet video={video} onClose={close} onRemoved={onRemoved} />;
    case 'options':
      return <OptionsSheet video={video} openSheet={open} onClose={close} onRemoved={onRemoved} />;
  }
}

function ProductsSheet({ video, onClose }: { video: Video; onClose: () => void }): ReactElement {
  const text = useMessages(messages);
  const openProduct = useOpenProduct(video.id);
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
