import type { Server } from 'node:http';
import { createServer } from 'node:http';
import process from 'node:process';
import sirv from 'sirv';

const PORT = Number(process.env.PORT ?? 4173);
export const ORIGIN = `http://127.0.0.1:${PORT}`;

/** Serves the browser build from `dist/`. Unlike `expo serve`, it answers deep links. */
export function serveBuild(): Server {
  return createServer(sirv('dist', { single: true, etag: true, dotfiles: true })).listen(PORT, '127.0.0.1');
}
