import { useState, type ReactElement } from 'react';
import { Button, Column, SectionTitle, Text } from '@/components';
import { useMessages } from '@/context';
import { messages } from '../messages';

const FOLDED_LINES = 5;
const LONG_TEXT = 280;

export function Description({ description }: { description: string }): ReactElement | null {
  const text = useMessages(messages);
  const [isOpen, setOpen] = useState(false);
  if (!description) return null;
  const folds = description.length > LONG_TEXT || description.split('\n').length > 2 * FOLDED_LINES;
  const isFolded = folds && !isOpen;
  return (
    <Column gap="sm">
      <SectionTitle title={text.about} />
      {/* Android scrolls selectable text in place of cutting it short. */}
      <Text selectable={!isFolded} numberOfLines={isFolded ? FOLDED_LINES : undefined}>
        {description}
      </Text>
      {folds && (
        <Button
          compact
          variant="plain"
          tone="info"
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={isOpen ? text.showLess : text.readMore}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </Column>
  );
}
