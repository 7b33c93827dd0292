import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Compiles a script once, so that many processes can start it quickly. */
export function bundle(name) {
  const outfile = path.resolve(`node_modules/.cache/test-scripts/${name}.js`);
  const options = {
    entryPoints: [`tests/support/${name}.ts`],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  };
  execFileSync(process.execPath, [
    '-e',
    `require('esbuild').buildSync(${JSON.stringify(options)})`,
  ]);
  return outfile;
}
