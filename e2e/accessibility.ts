import {expect, type Page} from '@playwright/test';
import type axeCore from 'axe-core';
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';

declare const axe: typeof axeCore;

const FAILING_IMPACTS = ['serious', 'critical'];
const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

async function findings(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so each page loads it once.
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(AXE);
  const violations = await page.evaluate(
    async () => (await axe.run({resultTypes: ['violations']})).violations,
  );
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
