import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, readdirSync, rmSync, utimesSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {expect, onTestFinished, test} from 'vitest';
import {startDemo} from '../../src/entry/demo/start-demo';

// Each was saved by its release's own demo. If a newer PGlite can't read one, it needs converting.
const SAVED = fileURLToPath(new URL('demo-folders', import.meta.url));

test.each(readdirSync(SAVED))(
  'the demo folder in %s opens whole, after a kill too',
  async file => {
    const dataFolder = mkdtempSync(join(tmpdir(), 'carpool-demo-'));
    onTestFinished(() => rmSync(dataFolder, {recursive: true}));
    execFileSync('tar', ['-xJf', join(SAVED, file), '-C', dataFolder]);
    const killedAt = new Date(Date.now() - 29_000);
    mkdirSync(join(dataFolder, 'lock'));
    utimesSync(join(dataFolder, 'lock'), killedAt, killedAt);

    const demo = await startDemo({dataFolder, port: 0});
    onTestFinished(demo.close);
    const {accounts} = await (await fetch(`${demo.url}/dev/samples`)).json();
    expect(accounts).toMatchObject([
      {role: 'rider', person: {name: 'Jordan Ellis', ratingAvg: 5}},
      {role: 'driver', person: {name: 'Maya Chen', ratingAvg: 4.75, ratingCount: 4}},
    ]);
  },
  180_000,
);
