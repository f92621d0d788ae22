import type { ReactElement } from 'react';
import {
  Button,
  Card,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SectionTitle,
  Segmented,
} from '@/components';
import { useDeviceSettings, useMessages } from '@/context';
import { SavedAddressesRow } from '@/features/addresses';
import { AboutCard } from '@/features/policies';
import type { ScreenProps } from '@/navigation';
import { useMe } from '@/services/session';
import { useDeleteAccount, useSignOut } from '../hooks/useLeaving';
import { messages } from '../messages';

const THEMES = ['system', 'light', 'dark'] as const;
/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const text = useMessages(messages);
  const { shopName } = useMe();
  const settings = useDeviceSettings();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  return (
    <Screen title={text.settings}>
      <Card>
        <SectionTitle icon="contrast" title={text.theme} />
        <Segmented
          label={text.theme}
          options={THEMES.map((value) => ({ value, label: text.themes[value] }))}
          value={settings.theme}
          onChange={(theme) => useDeviceSettings.setState({ theme })}
        />
      </Card>
      <Card>
        <SectionTitle icon="globe-outline" title={text.language} />
        <Segmented
          label={text.language}
          options={LANGUAGES}
          value={settings.language}
          onChange={(language) => useDeviceSettings.setState({ language })}
        />
      </Card>
      <RowGroup>
        <SavedAddressesRow />
        {shopName !== null && (
          <ListRow
            icon="storefront"
            tone="info"
            title={text.sellerSetup}
            subtitle={shopName}
            onPress={() => navigation.navigate('SellerSetup')}
          />
        )}
        <ListRow
          icon="ban"
          tone="warning"
          title={text.blockedMembers}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ListRow
          icon="flag"
          tone="warning"
          title={text.reportedMembers}
          onPress={() => navigation.navigate('ReportedMembers')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={text.deleteAccount}
          disabled={deletion.isPending}
          onPress={deletion.start}
        />
      </RowGroup>
      <Notice tone="danger" message={deletion.error?.message} />
      <AboutCard />
      <Button
        variant="outlined"
        tone="danger"
        icon="log-out-outline"
        label={text.signOut}
        onPress={signOut}
      />
    </Screen>
  );
}
