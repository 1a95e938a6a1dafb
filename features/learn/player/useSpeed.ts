import { usePreference } from '@/hooks/usePreference';

export const speeds = ['0.75', '1', '1.25', '1.5', '1.75', '2'] as const;

export const useSpeed = () => usePreference('lectureSpeed', ['1', ...speeds]);
