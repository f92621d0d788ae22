import type { ReactElement } from 'react';
import { Button, Card, Notice, SectionTitle, Text } from '@/components';
import { useMessages } from '@/context';
import type { Denial } from '../device/importing';
import { showPermissionSettings } from '../device/permissions';
import type { Draft } from '../drafts/draft';
import { playhead, usePlayhead } from '../drafts/playhead';
import { offsetOf, spotAt } from '../drafts/timeline';
import { useClipImport } from '../hooks/useClipImport';
import { messages } from '../messages';
import { ClipRail } from './ClipRail';
import { ClipTools } from './ClipTools';
import { RecipeGuide } from './RecipeGuide';

export function ClipsStep({ draft }: { draft: Draft }): ReactElement {
  const importing = useClipImport(draft);
  const cue = usePlayhead((state) => state.cue);
  const chosen = spotAt(draft, cue.ms)?.clip;
  return (
    <>
      <ClipRail
        clips={draft.clips}
        chosen={chosen}
        onChoose={(index) => playhead.show(offsetOf(draft, index))}
        importing={importing}
      />
      {importing.denied && <PermissionHelp permission={importing.denied} />}
      <Notice tone="danger" message={importing.problem} />
      {chosen && <ClipTools draft={draft} clip={chosen} />}
      <RecipeGuide draft={draft} />
    </>
  );
}

function PermissionHelp({ permission }: { permission: Denial }): ReactElement {
  const text = useMessages(messages);
  const { title, reason } = text.denied[permission];
  return (
    <Card role="alert">
      <SectionTitle icon="lock-closed" tone="warning" title={title} />
      <Text variant="secondary" tone="muted">
        {reason}
      </Text>
      <Button
        compact
        role="link"
        variant="outlined"
        tone="info"
        icon="settings-outline"
        label={text.openSettings}
        onPress={showPermissionSettings}
      />
    </Card>
  );
}
