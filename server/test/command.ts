import {execFileSync, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {renameSync} from 'node:fs';
import {join} from 'node:path';
import {root} from '../../scripts/run.mjs';
import {once as onlyOnce} from '../src/geo/loading/cache';

type Environment = Record<string, string | number>;

/** A `carpool` command as a child process, which sees only PATH and the settings given. */
export function commandAt([program, ...first]: [string, ...string[]], cwd?: string) {
  function launch(args: string[], settings: Environment) {
    const env = {PATH: process.env.PATH, ...settings} as NodeJS.ProcessEnv;
    const child = spawn(program, [...first, ...args], {cwd, env});
    const printed = {stdout: '', stderr: ''};
    for (const stream of ['stdout', 'stderr'] as const) {
      child[stream].setEncoding('utf8').on('data', text => (printed[stream] += text));
    }
    const ended = once(child, 'close').then(([code]) => ({
      code: code as number | null,
      ...printed,
    }));
    return {child, printed, ended};
  }

  return {
    run: (args: string[], settings: Environment = {}) => launch(args, settings).ended,
    /** Resolves once the server has printed its address. */
    async start(args: string[], settings: Environment) {
      const {child, printed, ended} = launch(args, settings);
      const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const address = /(?:ready|listening) at (http:[/\d.:]+\d)/.exec(printed.stdout)?.[1];
          if (address) resolve(address);
        });
        void ended.then(({stderr}) => reject(new Error(`The server did not start: ${stderr}`)));
      });
      return {
        url,
        stop(signal: NodeJS.Signals = 'SIGTERM') {
          child.kill(signal);
          return ended;
        },
      };
    },
  };
}

/** Node's arguments for the command, bundled as in the package: its source is slow to load. */
export const bundledCommand = onlyOnce(() => {
  const file = join(root, 'node_modules/.cache/carpool.mjs');
  // Other test processes may be running or writing the same file.
  const draft = `node_modules/.cache/carpool-${randomUUID()}.mjs`;
  execFileSync(process.execPath, ['scripts/bundle-command.mjs', draft], {cwd: root});
  renameSync(join(root, draft), file);
  return [file];
});

/** All that `serve` requires. */
export const productionSettings = (databaseUrl: string, smtpPort: number) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: `smtp://mailer:smtp-password@127.0.0.1:${smtpPort}`,
  MAIL_FROM: 'Carpool <carpool@example.edu>',
  PUBLIC_URL: 'https://carpool.example.edu',
  SECRET: 'a secret for tests, long enough to be taken',
});
