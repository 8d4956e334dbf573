import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const VIEWPORTS = {
  tablet: { width: 1280, height: 800 },
  portrait: { width: 800, height: 1280 },
  phone: { width: 390, height: 844 },
};

const LAYOUT_DELAY_MS = 400;
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

async function saveScreenshots(page: Page, pathPrefix: string) {
  const originalViewport = page.viewportSize();
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}-${viewportName}.png` });
  }
  await page.setViewportSize(originalViewport);
}

/**
 * Expects no serious or critical accessibility violation, in dark and in light.
 * With SCREENSHOTS_DIR set, also saves the screen there at every size.
 */
export async function checkScreen(page: Page, screenName: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))));
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    // The schemes differ only in colours, so the other rules run once.
    const { violations } = await (colorScheme === 'dark' ? axe.withRules(COLOUR_RULES) : axe).analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(seriousViolations, `${screenName} in ${colorScheme}`).toEqual([]);

    const outputDirectory = process.env.SCREENSHOTS_DIR;
    if (outputDirectory) await saveScreenshots(page, join(outputDirectory, `${screenName}-${colorScheme}`));
  }
}
