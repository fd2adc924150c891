import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/lullaleaf_dev';

if (existsSync('.env')) process.loadEnvFile('.env');

export const APP_PORT = Number(process.env.E2E_PORT ?? 8190);
export const API_PORT = APP_PORT + 1;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;

/** Returns DATABASE_URL with a database name of this run's own. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += `_e2e_${APP_PORT}`;
  return url.toString();
}

export function findChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}
