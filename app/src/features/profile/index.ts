import type { Feature } from '@/navigation';
import { StandingListener } from './parts/Standing';
import { BlockedMembersScreen } from './screens/BlockedMembersScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { MemberScreen } from './screens/MemberScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { ReportedMembersScreen } from './screens/ReportedMembersScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export { useOpenAsCreator } from './hooks/useCreatorMode';
export { FOLLOWING_KEY, useFollow } from './hooks/useFollow';

export const profileFeature: Feature = {
  screens: {
    Profile: ProfileScreen,
    Member: MemberScreen,
    EditProfile: EditProfileScreen,
    Settings: SettingsScreen,
    BlockedMembers: BlockedMembersScreen,
    ReportedMembers: ReportedMembersScreen,
  },
  Background: StandingListener,
};
