import type { Profile } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { UnderlineTabs } from '@/components';
import { useMessages } from '@/context';
import { messages } from '../messages';
import { MemberActions } from './MemberActions';
import { ProductGrid } from './ProductGrid';
import { ProfileCard } from './ProfileCard';
import { VideoGrid, VideosTitle } from './VideoGrid';

const SHELVES = ['products', 'videos'] as const;
type Shelf = (typeof SHELVES)[number];

interface ShowcaseProps {
  profile: Profile;
  firstShelf?: Shelf;
}

/** Another member's card, above their videos and, for a seller, their products. */
export function Showcase({ profile, firstShelf }: ShowcaseProps): ReactElement {
  const text = useMessages(messages);
  const { id, isSeller, isCreator } = profile;
  const [shelf, setShelf] = useState<Shelf>(firstShelf ?? (isCreator ? 'videos' : 'products'));
  const header = (
    <>
      <ProfileCard profile={profile}>
        <MemberActions profile={profile} />
      </ProfileCard>
      {isSeller ? (
        <UnderlineTabs
          label={text.profile}
          options={SHELVES.map((value) => ({ value, label: text[value] }))}
          value={shelf}
          onChange={setShelf}
        />
      ) : (
        <VideosTitle />
      )}
    </>
  );
  return isSeller && shelf === 'products' ? (
    <ProductGrid sellerId={id} header={header} />
  ) : (
    <VideoGrid memberId={id} header={header} />
  );
}
