import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Defines `loadAxe` in every document. By default, `AxeBuilder` sends and compiles axe's source twice per analysis. */
export const AXE_INIT_SCRIPT = `globalThis.loadAxe = function () { ${AXE_SOURCE} };`;

/** Returns one line for each element with a serious or critical violation. `page` must have `AXE_INIT_SCRIPT`. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page, axeSource: 'if (!globalThis.axe) loadAxe();' })
    .setLegacyMode()
    .options({ reporter: 'no-passes', selectors: false })
    // This slow rule reports only moderate violations.
    .disableRules('region')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}
