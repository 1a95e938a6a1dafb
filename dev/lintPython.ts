/** Lints the model's fitting with Ruff's WebAssembly build, so that the tests need no Python. */
import { readdirSync, readFileSync } from 'node:fs';
import { PositionEncoding, Workspace, type Diagnostic } from '@astral-sh/ruff-wasm-nodejs';
import { parse, type TomlTable } from 'smol-toml';

const folder = 'training/fit';
const read = (file: string) => readFileSync(`${folder}/${file}`, 'utf8');
const ruff = new Workspace((parse(read('pyproject.toml')).tool as TomlTable).ruff, PositionEncoding.Utf16);

for (const file of readdirSync(folder).filter((name) => name.endsWith('.py'))) {
  for (const { start_location, code, message } of ruff.check(read(file)) as Diagnostic[]) {
    // Without a file system, this build cannot tell the folder's own modules from libraries when sorting imports.
    if (code === 'I001') continue;
    console.error(`${folder}/${file}:${start_location.row} ${code} ${message}`);
    process.exitCode = 1;
  }
}
