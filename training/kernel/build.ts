// Compiles the kernel into a module of the function, since a function deployed without Docker can hold no files.
import { writeFileSync } from 'node:fs';
import { runCommand } from '../command';

const OPTIONS = '--optimizeLevel 3 --runtime stub --enable simd --outFile kernel.wasm';

runCommand(async () => {
  const { main } = await import('assemblyscript/asc');
  const { error } = await main(['training/kernel/kernel.as.ts', ...OPTIONS.split(' ')], {
    stderr: process.stderr,
    writeFile: (_, binary) =>
      writeFileSync(
        'supabase/functions/count-pills/model/kernel.generated.ts',
        `// Written by training/kernel/build.ts.\nexport const kernelBase64 = '${Buffer.from(binary).toString('base64')}';\n`,
      ),
  });
  if (error) throw error;
});
