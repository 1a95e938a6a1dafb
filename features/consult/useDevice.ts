import { useMember } from '@/hooks/useMember';
import type { Member } from '@/store/session';
import { openDevice, type Device } from './sync/device';

const devices = new WeakMap<Member, Device>();

function deviceOf(member: Member) {
  const device = devices.get(member) ?? openDevice(member.records, member.id);
  devices.set(member, device);
  return device;
}

export const useDevice = () => deviceOf(useMember());
