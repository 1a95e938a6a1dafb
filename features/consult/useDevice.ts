import { perMember } from '@/hooks/useMember';
import { openDevice } from './sync/device';

export const useDevice = perMember(({ records, id }) => openDevice(records, id));
