export { CreditsScreen, PrivacyScreen } from './AboutScreens';
export { AccountMenu } from './AccountMenu';
export { EditProfileScreen } from './EditProfileScreen';
export { MemberGate } from './MemberGate';
export { ProfileCard } from './ProfileCard';
export { SignInScreen } from './SignInScreen';
export { useProfile } from './useProfile';
