import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

async function findings(page: Page): Promise<string[]> {
  // Legacy mode stays in the one page, where the default opens a second to gather results from frames.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({id, help, nodes}) =>
      nodes.map(
        ({html, failureSummary}) => `${id}: ${help}\n${html.slice(0, 300)}\n${failureSummary}`,
      ),
    );
}

/** Fails on axe-core's serious and critical findings. */
export async function expectAccessible(page: Page): Promise<void> {
  expect((await findings(page)).join('\n\n'), `Accessibility of ${page.url()}`).toBe('');
}
