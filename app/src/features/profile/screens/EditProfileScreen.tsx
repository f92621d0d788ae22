import { limits } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Card, Notice, Screen } from '@/components';
import { FormField } from '@/components/FormField';
import { commonMessages, useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useProfileForm } from '../hooks/useProfileForm';
import { messages } from '../messages';
import { AvatarEditor } from '../parts/AvatarEditor';

export function EditProfileScreen({ route }: ScreenProps<'EditProfile'>): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const next = route.params?.next;
  const { control, photo, setPhoto, submit, isSaving } = useProfileForm(next);
  return (
    <Screen
      title={text.editProfile}
      footer={<Button label={common.save} loading={isSaving} onPress={submit} />}
    >
      {next && <Notice message={text.completeFirst} />}
      <AvatarEditor photo={photo} onChange={setPhoto} />
      <Card>
        <FormField
          control={control}
          name="handle"
          label={text.handle}
          hint={text.handleHint}
          prefix="@"
          limit={limits.profile.handleMax}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="displayName"
          label={text.name}
          limit={limits.profile.displayName}
          autoComplete="name"
        />
        <FormField
          control={control}
          name="bio"
          label={text.bio}
          limit={limits.profile.bio}
          multiline
        />
      </Card>
    </Screen>
  );
}
