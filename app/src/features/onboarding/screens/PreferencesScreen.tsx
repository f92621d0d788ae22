import { api, limits, PICK_AT_LEAST, type Preference, type PreferenceItem } from '@bogosa/contract';
import type { ComponentProps, ReactElement } from 'react';
import { Button, PreferenceChips, QueryPlaceholder, Screen, Text } from '@/components';
import { commonMessages, useLocalize, useMessages } from '@/context';
import { useApiQuery } from '@/services/api';
import { signOut, useMe } from '@/services/session';
import { usePreferencePicks } from '../hooks/usePreferencePicks';
import { messages } from '../messages';
import { Intro } from '../parts/Intro';

export function PreferencesScreen(): ReactElement {
  const items = useApiQuery(api.listPreferenceItems);
  const preferences = useApiQuery(api.getPreferences);
  if (items.data && preferences.data)
    return <Picker items={items.data.items} preferences={preferences.data.items} />;
  return (
    <Frame>
      <QueryPlaceholder query={items.data ? preferences : items} />
    </Frame>
  );
}

/** A newcomer has nowhere to go back to, so their way out is to sign out. */
function Frame(props: ComponentProps<typeof Screen>): ReactElement {
  const text = useMessages(messages);
  const { isNew } = useMe();
  const leave = (
    <Button compact variant="plain" tone="muted" label={text.signOut} onPress={signOut} />
  );
  return <Screen title={text.preferences} back={!isNew} actions={isNew && leave} {...props} />;
}

function Picker({
  items,
  preferences,
}: {
  items: PreferenceItem[];
  preferences: Preference[];
}): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const localize = useLocalize();
  const saved = items
    .filter(
      ({ id, active }) =>
        active && preferences.some(({ itemId, chosen }) => chosen && itemId === id),
    )
    .map(({ id }) => id);
  const { picks, setPicks, save, isSaving } = usePreferencePicks(saved);
  const isEnough = picks.length >= limits.preferences.minChosen;

  const footer = (
    <>
      <Text variant="label" tone={isEnough ? 'primary' : 'muted'} align="center" aria-live="polite">
        {isEnough ? text.picked(picks.length) : localize(PICK_AT_LEAST)}
      </Text>
      <Button label={common.save} disabled={!isEnough} loading={isSaving} onPress={save} />
    </>
  );
  return (
    <Frame footer={footer}>
      <Intro icon="sparkles" title={text.preferencesTitle} hint={text.preferencesHint} />
      <PreferenceChips items={items} value={picks} onChange={setPicks} />
    </Frame>
  );
}
