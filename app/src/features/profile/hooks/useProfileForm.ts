import { api, isRandomHandle, type BodyOf, type Submission } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { toast, useDiscardGuard, useFormSave } from '@/components';
import { showRefusal } from '@/components/showRefusal';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { call, invalidate } from '@/services/api';
import { haptics } from '@/services/haptics';
import { updateMe, useMe } from '@/services/session';
import { uploadMedia, type LocalFile } from '@/services/upload';
import { messages } from '../messages';

type Fields = BodyOf<typeof api.updateMe>;
/** A photo that was picked, null for none, or undefined to keep the present one. */
export type NewPhoto = LocalFile | null | undefined;
type Values = Fields & { photo: NewPhoto };

interface ProfileForm {
  control: Control<Fields>;
  photo: NewPhoto;
  setPhoto: (photo: NewPhoto) => void;
  submit: () => void;
  isSaving: boolean;
}

async function saveProfile({ changes: { photo, ...body } }: Submission<Values>): Promise<void> {
  const imageId = photo && (await uploadMedia(photo)).id;
  updateMe(await call(api.updateMe, { body }));
  if (imageId !== undefined) updateMe(await call(api.setAvatar, { body: { imageId } }));
  void invalidate(api.getProfile);
}

/** With `next`, saving also turns on creator mode and goes on to that screen. */
export function useProfileForm(next?: 'Editor' | 'Studio'): ProfileForm {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const { handle, displayName, bio } = useMe();
  const mustChooseHandle = next && isRandomHandle(handle);
  const opened = { handle: mustChooseHandle ? '' : handle, displayName, bio };
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(api.updateMe.body),
    defaultValues: opened,
  });
  const [photo, setPhoto] = useState<NewPhoto>();
  const allowLeaving = useDiscardGuard(formState.isDirty || photo !== undefined);

  const { save, isSaving } = useFormSave<Values, void>({
    opened,
    send: async (submission) => {
      await saveProfile(submission);
      if (next) updateMe(await call(api.becomeCreator));
    },
    onSaved: () => {
      toast.success(next ? text.nowCreator : text.profileSaved);
      allowLeaving();
      if (next) navigation.replace(next);
      else navigation.goBack();
    },
    onError: (error) => showRefusal(error, setError, ['handle', 'displayName', 'bio']),
  });

  return {
    control,
    photo,
    setPhoto,
    submit: handleSubmit((fields) => save({ ...fields, photo }), haptics.error),
    isSaving,
  };
}
