import { api, type Profile } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { QueryView, Screen, ShareButton } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { useLatestProfile } from '@/services/latest';
import { useMyId } from '@/services/session';
import { messages } from '../messages';
import { MemberMenu } from '../parts/MemberMenu';
import { Showcase } from '../parts/Showcase';
import { ProfileScreen } from './ProfileScreen';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  return useMyId() === route.params.id ? <ProfileScreen /> : <OtherMember {...route.params} />;
}

function OtherMember({ id, shelf }: ScreenProps<'Member'>['route']['params']): ReactElement {
  const text = useMessages(messages);
  const isMember = useMyId() !== undefined;
  const query = useApiQuery(api.getProfile, { params: { id } });
  return (
    <Screen
      title={text.profile}
      scroll={false}
      actions={
        query.data && (
          <>
            {(query.data.isCreator || query.data.isSeller) && (
              <ShareButton kind="members" id={id} />
            )}
            {isMember && <MemberMenu profile={query.data} />}
          </>
        )
      }
    >
      <QueryView query={query}>
        {(profile) => <LatestShowcase key={id} profile={profile} shelf={shelf} />}
      </QueryView>
    </Screen>
  );
}

function LatestShowcase({
  profile,
  shelf,
}: {
  profile: Profile;
  shelf?: 'products';
}): ReactElement {
  return <Showcase profile={useLatestProfile(profile)} firstShelf={shelf} />;
}
