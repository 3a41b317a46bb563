import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {startDemo} from '../server/src/entry/demo/start-demo';
import {button, expect, test, webRoot} from './fixtures';
import {fillTestCard, shownCode, tapSeat} from './paying';

test('a newcomer books a sample ride, which survives a restart of the demo', async ({page}) => {
  test.slow();
  const dataFolder = mkdtempSync(join(tmpdir(), 'carpool-demo-'));
  let demo = await startDemo({dataFolder, port: 0, webRoot});
  try {
    await expect(startDemo({dataFolder, port: 0})).rejects.toThrow('already running');

    await page.goto(demo.url);
    await button(page, /^Sample rider/).click();
    await button(page, /Maya Chen/)
      .first()
      .click();
    await tapSeat(page, 2);
    await fillTestCard(page);
    await button(page, /^Pay /).click();
    const code = await shownCode(page);
    expect(code).toMatch(/^\d{6}$/);

    const bookingPath = new URL(page.url()).pathname;
    await demo.close();
    // A new port is a new origin, so nothing can come from the browser's own cache.
    demo = await startDemo({dataFolder, port: 0, webRoot});
    await page.goto(demo.url + bookingPath);
    await button(page, /^Sample rider/).click();
    expect(await shownCode(page)).toBe(code);
  } finally {
    await demo.close();
    rmSync(dataFolder, {recursive: true, force: true});
  }
});
