// Writes the fixtures for the version in package.json. Run it last before a release, and never after.
import {mkdirSync, writeFileSync} from 'node:fs';
import {version} from '../../../package.json';
import {WEB_ROOT} from '../../src/data-files';
import {startPostgres} from '../postgres';
import {createWorld} from '../world';
import {backUp} from './backup';
import {capturePhone} from './capture-phone';
import {filesOf} from './releases';
import {playScene, SAMPLE_SECRET} from './scene';

const files = filesOf(version);
const writeJson = (file: string, contents: object) =>
  writeFileSync(file, `${JSON.stringify(contents, null, 2)}\n`);

const postgres = await startPostgres();
try {
  const databaseUrl = await postgres.createDatabase();
  const world = await createWorld({databaseUrl, secret: SAMPLE_SECRET, webRoot: WEB_ROOT});
  try {
    const url = await world.listen();
    const facts = await playScene(world);
    const phone = await capturePhone(url, facts);
    mkdirSync(files.folder, {recursive: true});
    backUp(databaseUrl, files.dump);
    writeJson(files.facts, facts);
    writeJson(files.phone, phone);
    console.log(`Wrote ${files.folder}`);
  } finally {
    await world.close();
  }
} finally {
  postgres.remove();
}
