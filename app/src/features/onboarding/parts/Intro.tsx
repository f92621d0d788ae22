import type { ReactElement, ReactNode } from 'react';
import { Column, IconDisc, Text, type IconName } from '@/components';

interface IntroProps {
  icon: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}

export function Intro({ icon, title, hint, children }: IntroProps): ReactElement {
  return (
    <Column>
      <IconDisc name={icon} size={56} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="muted">{hint}</Text>
        {children}
      </Column>
    </Column>
  );
}
