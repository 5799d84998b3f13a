// Runs Jest west of UTC and then, for a full run, the date-sensitive tests east of it too.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import process from 'node:process';

const bin = createRequire(import.meta.url).resolve('jest/bin/jest');
const jest = (args, env) => spawnSync(process.execPath, [bin, ...args], { stdio: 'inherit', env: { ...process.env, ...env } }).status ?? 1;

const args = process.argv.slice(2);
const east = args.length === 0 ? jest(['\\.zone\\.test\\.'], { TEST_TZ: 'Pacific/Auckland' }) : 0;
process.exit(jest(args) || east);
