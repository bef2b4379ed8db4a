import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

const SERVER_DIRECTORY = path.join(__dirname, '../../apps/server');
const DEFAULT_OPTIONS = ['--temporary', '--game-count', '60', '--item-count', '60'];
const POLL_INTERVAL_MS = 250;

/** The real server, started by its dev entry point on a temporary database. */
export class DevServer {
  /** Everything that the server has printed. */
  log = '';

  private constructor(
    readonly url: string,
    private readonly child: ChildProcessWithoutNullStreams,
  ) {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => (this.log += chunk.toString()));
    }
  }

  static async start(options: string[]): Promise<DevServer> {
    const port = await getPort({ host: '127.0.0.1' });
    const child = spawn(
      path.join(SERVER_DIRECTORY, '.venv/bin/python'),
      ['-m', 'dev.main', '--port', String(port), ...DEFAULT_OPTIONS, ...options],
      { cwd: SERVER_DIRECTORY },
    );
    const server = new DevServer(`http://127.0.0.1:${port}`, child);
    await server.waitUntilReady();
    return server;
  }

  async stop(): Promise<void> {
    if (this.child.exitCode !== null) return;
    this.child.kill('SIGINT');
    await once(this.child, 'exit');
  }

  /** Sends a request, and returns the JSON body of a successful response. */
  async request<Body>(method: string, route: string, body?: object): Promise<Body> {
    const response = await fetch(this.url + route, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${route} answered status=${response.status}\n${this.log}`);
    }
    return (response.status === 204 ? null : await response.json()) as Body;
  }

  async reset(): Promise<void> {
    await this.request('POST', '/dev/reset');
  }

  /** Sets the stand-in's price, then runs a refresh. */
  async setItemPrice(itemId: string, price: number): Promise<void> {
    await this.request('PUT', `/dev/items/${itemId}/price`, { price });
  }

  private async waitUntilReady(): Promise<void> {
    while (this.child.exitCode === null) {
      const response = await fetch(`${this.url}/dev/state`).catch(() => null);
      if (response?.ok) return;
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`The dev server exited with exitCode=${this.child.exitCode}\n${this.log}`);
  }
}
