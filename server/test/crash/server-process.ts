import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {bundledCommand} from '../command';
import {freePort} from '../postgres';

const PATIENCE_MS = 60_000;

export interface Call {
  token?: string;
  body?: object;
  headers?: Record<string, string>;
}

/** One `carpool serve` on loopback, which can be killed and started again. */
export class ServerProcess {
  url = '';
  isUp = false;
  inFlight = 0;
  /** Whether it has ever ended without being killed. */
  died = false;
  private child?: ChildProcess;

  constructor(private readonly settings: Record<string, string>) {}

  async start(): Promise<void> {
    const port = await freePort();
    const child = (this.child = spawn(process.execPath, [...bundledCommand(), 'serve'], {
      env: {PATH: process.env.PATH, ...this.settings, HOST: '127.0.0.1', PORT: String(port)},
      stdio: ['ignore', 'ignore', 'inherit'],
    }));
    child.on('exit', () => {
      this.isUp = false;
      this.died ||= !child.killed;
    });
    this.url = `http://127.0.0.1:${port}`;
    while (!(await this.isHealthy())) {
      if (this.died || child.killed) throw new Error('A server failed to start');
      await sleep(100);
    }
    this.isUp = true;
  }

  async kill(): Promise<void> {
    this.isUp = false;
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  isHealthy = (): Promise<boolean> =>
    this.call('GET /health').then(
      ({status}) => status === 200,
      () => false,
    );

  /** `route` is such as "GET /me". Rejects if no whole answer comes. */
  async call<Body>(route: string, {token, body, headers}: Call = {}) {
    const [method, path] = route.split(' ');
    const isJson = body && !(body instanceof FormData);
    this.inFlight += 1;
    try {
      const reply = await fetch(this.url + path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(isJson && {'content-type': 'application/json'}),
          ...(token && {authorization: `Bearer ${token}`}),
          ...headers,
        },
        signal: AbortSignal.timeout(PATIENCE_MS),
      });
      return {status: reply.status, headers: reply.headers, body: (await reply.json()) as Body};
    } finally {
      this.inFlight -= 1;
    }
  }
}
