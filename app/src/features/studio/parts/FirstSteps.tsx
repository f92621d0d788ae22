import type { Studio } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Column, ListRow, RowGroup, SectionTitle, Tag, type IconName } from '@/components';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { messages } from '../messages';

interface Step {
  name: keyof typeof messages.en.steps;
  icon: IconName;
  isDone: boolean;
  /** Absent until the step before is done. */
  open?: () => void;
}

/** What a creator with no sales can do next. */
export function FirstSteps({ studio }: { studio: Studio }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const videos = studio.videos.filter((video) => !video.isRemoved);
  const [latest] = videos;
  const selling = videos.find((video) => video.products.some(({ status }) => status === 'active'));

  const steps: Step[] = [
    {
      name: 'publish',
      icon: 'videocam',
      isDone: latest !== undefined,
      open: () => navigation.navigate('Editor'),
    },
    {
      name: 'tag',
      icon: 'pricetag',
      isDone: selling !== undefined,
      open: latest && (() => navigation.navigate('StudioVideo', { id: latest.id })),
    },
    {
      name: 'share',
      icon: 'share-social',
      isDone: studio.summary.productClicks > 0,
      open: selling && (() => navigation.navigate('Video', { id: selling.id })),
    },
  ];

  return (
    <Column>
      <SectionTitle icon="flag" tone="gold" title={text.firstSale} />
      <RowGroup>
        {steps.map(({ name, icon, isDone, open }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={isDone || open ? 'primary' : 'muted'}
            title={text.steps[name].title}
            subtitle={text.steps[name].hint}
            trailing={isDone ? <DoneTag label={text.stepDone} /> : undefined}
            onPress={isDone ? undefined : open}
          />
        ))}
      </RowGroup>
    </Column>
  );
}

function DoneTag({ label }: { label: string }): ReactElement {
  return <Tag tone="primary" icon="checkmark" label={label} style={{ alignSelf: 'center' }} />;
}
