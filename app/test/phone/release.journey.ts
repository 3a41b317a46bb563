import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {platform} from './harness/phone';
import {startBundle} from './release/start';

declare const buildBundle: (platform: string, folder: string) => Promise<{bundle: string}>;

const METRO_TIMEOUT_MS = 900_000;
const PATIENCE_MS = 20_000;

async function releaseScript() {
  const folder = await mkdtemp(join(tmpdir(), 'carpool-release-'));
  try {
    return await readFile((await buildBundle(platform, folder)).bundle, 'utf8');
  } finally {
    await rm(folder, {recursive: true});
  }
}

test(
  'the release bundle starts to Welcome without what Hermes lacks',
  async () => {
    const {errors, texts, stop} = startBundle(await releaseScript());
    const deadline = Date.now() + PATIENCE_MS;
    do await sleep(200);
    while (errors.length === 0 && !texts().includes('Sign in') && Date.now() < deadline);
    stop();
    expect(errors).toEqual([]);
    expect(texts()).toEqual(expect.arrayContaining(['Create account', 'Sign in']));
  },
  METRO_TIMEOUT_MS,
);
