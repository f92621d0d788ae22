import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, IconButton, Screen, ShareButton } from '@/components';
import { useMessages } from '@/context';
import { InboxButton } from '@/features/chat';
import { useAppNavigation } from '@/navigation';
import { invalidate, useApiQuery } from '@/services/api';
import { useMe } from '@/services/session';
import { useSocketEvent } from '@/services/socket';
import { useOpenAsCreator } from '../hooks/useCreatorMode';
import { messages } from '../messages';
import { ProfileCard } from '../parts/ProfileCard';
import { Shortcuts } from '../parts/Shortcuts';
import { StandingNotices } from '../parts/Standing';
import { VideoGrid, VideosTitle } from '../parts/VideoGrid';

const refreshVideos = (): void => void invalidate(api.listMemberVideos);

export function ProfileScreen(): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const me = useMe();
  const profile = useApiQuery(api.getProfile, { params: { id: me.id } });
  const openAsCreator = useOpenAsCreator();
  useSocketEvent('video:update', refreshVideos);
  useSocketEvent('connect', refreshVideos);

  return (
    <Screen
      title={text.profile}
      scroll={false}
      actions={
        <>
          {(me.isCreator || me.isSeller) && <ShareButton kind="members" id={me.id} />}
          <InboxButton />
          <IconButton
            icon="settings-outline"
            label={text.settings}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <VideoGrid
        memberId={me.id}
        empty={{
          message: text.noOwnVideosHint,
          action: { label: text.createVideo, onPress: () => openAsCreator('Editor') },
        }}
        header={
          <>
            <StandingNotices />
            <ProfileCard profile={{ ...profile.data, ...me }}>
              <Button
                compact
                variant="outlined"
                icon="create-outline"
                label={text.editProfile}
                onPress={() => navigation.navigate('EditProfile')}
              />
            </ProfileCard>
            <Shortcuts />
            <VideosTitle />
          </>
        }
      />
    </Screen>
  );
}
