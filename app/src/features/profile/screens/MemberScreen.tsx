import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { QueryView, Screen } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { useMe } from '@/services/session';
import { messages } from '../messages';
import { MemberActions } from '../parts/MemberActions';
import { MemberMenu } from '../parts/MemberMenu';
import { ProfileCard } from '../parts/ProfileCard';
import { VideoGrid } from '../parts/VideoGrid';
import { ProfileScreen } from './ProfileScreen';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { id } = route.params;
  return useMe().id === id ? <ProfileScreen /> : <OtherMember id={id} />;
}

function OtherMember({ id }: { id: string }): ReactElement {
  const text = useMessages(messages);
  const query = useApiQuery(api.getProfile, { params: { id } });
  return (
    <Screen
      title={text.profile}
      scroll={false}
      actions={query.data && <MemberMenu profile={query.data} />}
    >
      <QueryView query={query}>
        {(profile) => (
          <VideoGrid memberId={id}>
            <ProfileCard profile={profile}>
              <MemberActions profile={profile} />
            </ProfileCard>
          </VideoGrid>
        )}
      </QueryView>
    </Screen>
  );
}
