// Compiles the kernel into a module of the function, since a function deployed without Docker can hold no files.
import { readFileSync, writeFileSync } from 'node:fs';
import { runCommand } from '../command';

runCommand(async () => {
  const { compileString } = await import('assemblyscript/asc');
  const source = readFileSync('training/kernel/kernel.as.ts', 'utf8');
  const { binary, stderr } = await compileString(source, {
    optimizeLevel: 3,
    runtime: 'stub',
    enable: ['simd'],
  });
  if (!binary) throw new Error(stderr.toString());
  writeFileSync(
    'supabase/functions/count-pills/model/kernel.generated.ts',
    `// Written by training/kernel/build.ts.\nexport const kernelBase64 = '${Buffer.from(binary).toString('base64')}';\n`,
  );
});
