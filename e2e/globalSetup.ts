import { exportApp } from '@/dev/expo';
import { testPorts } from '@/dev/ports';
import { serve } from '@/dev/serve';
import startTestStack from '@/dev/testStack';

/** Browser tests run on one release build, against the tests' own Supabase. */
export default async function globalSetup() {
  process.on('exit', await startTestStack());
  const web = await serve(exportApp('web', `.cache/web-${testPorts.web}`), testPorts.web, { single: true });
  return web.stop;
}
