import type { Disk } from '@/lib/deviceRecords';

/** A device's storage for tests in plain Node. Opening it again is a restart of the app. */
export function memoryDisk(values = new Map<string, string>()): Disk {
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
