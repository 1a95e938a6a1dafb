export { AppFrame } from './AppFrame';
export { CalculatorsScreen } from './CalculatorsScreen';
export { MeScreen } from './MeScreen';
export { TabsLayout } from './TabsLayout';
export { CrashScreen, NotFoundScreen } from './TroubleScreens';
