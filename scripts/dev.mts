/**
 * Starts the dev server, then Expo, and stops both when either exits.
 * `--live` selects the real Roblox APIs; other arguments go to `expo start`.
 */
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const SERVER_PORT = '8000';
const POLL_INTERVAL_MS = 250;
const SERVER_DIRECTORY = fileURLToPath(new URL('../apps/server/', import.meta.url));
const MOBILE_DIRECTORY = fileURLToPath(new URL('../apps/mobile/', import.meta.url));
const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);

function hasServerPackages(): boolean {
  return spawnSync(PYTHON_PATH, ['-c', 'import aiosmtpd, lobbylark, resvg_py']).status === 0;
}

function startServer(isLive: boolean): ChildProcess {
  // Every interface, so that a phone on the same network reaches the server.
  const options = ['--host', '0.0.0.0', '--port', SERVER_PORT, ...(isLive ? ['--live'] : [])];
  return spawn(PYTHON_PATH, ['-m', 'dev.main', ...options], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startExpo(isLive: boolean, options: string[]): ChildProcess {
  const cliPath = createRequire(MOBILE_DIRECTORY).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, 'start', 'dev', '--dev-client', ...options], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_LIVE_DATA: isLive ? '1' : '',
    },
    // Expo prints its QR code and reads key commands only when it owns the terminal.
    stdio: 'inherit',
  });
}

/** The server answers once its data is ready. Resolves to false if it stops before that. */
async function waitForServer(stopSignal: AbortSignal): Promise<boolean> {
  const stateUrl = `http://127.0.0.1:${SERVER_PORT}/dev/state`;
  while (!stopSignal.aborted) {
    const response = await fetch(stateUrl, { signal: stopSignal }).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

function linkToShutdown(child: ChildProcess, shutdown: AbortController): void {
  // SIGTERM, because Ctrl-C has already sent SIGINT, and uvicorn aborts on a second one.
  shutdown.signal.addEventListener('abort', () => child.kill('SIGTERM'));
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    shutdown.abort();
  });
}

if (!hasServerPackages()) {
  console.error("The server's packages are missing. Run `poetry -C apps/server install`.");
  process.exit(1);
}

const commandArguments = process.argv.slice(2);
const isLive = commandArguments.includes('--live');
const expoOptions = commandArguments.filter((argument) => argument !== '--live');

const shutdown = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());

linkToShutdown(startServer(isLive), shutdown);
if (await waitForServer(shutdown.signal)) linkToShutdown(startExpo(isLive, expoOptions), shutdown);
