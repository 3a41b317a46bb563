import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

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

/** The arguments with which Node runs the command from its source. */
export const FROM_SOURCE = [
  '--import',
  'tsx',
  fileURLToPath(new URL('../src/entry/cli/main.ts', import.meta.url)),
];

export const carpoolFromSource = commandAt([process.execPath, ...FROM_SOURCE]);

/** All that `serve` requires. */
export const productionSettings = (databaseUrl: string, smtpPort: number) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: `smtp://mailer:smtp-password@127.0.0.1:${smtpPort}`,
  MAIL_FROM: 'Carpool <carpool@example.edu>',
  PUBLIC_URL: 'https://carpool.example.edu',
  SECRET: 'a secret for tests, long enough to be taken',
});
