export { useOpenAsCreator } from './hooks/useCreatorMode';
export { BlockedMembersScreen } from './screens/BlockedMembersScreen';
export { EditProfileScreen } from './screens/EditProfileScreen';
export { MemberScreen } from './screens/MemberScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { ReportedMembersScreen } from './screens/ReportedMembersScreen';
export { SettingsScreen } from './screens/SettingsScreen';
