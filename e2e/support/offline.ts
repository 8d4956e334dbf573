import type { Page } from '@playwright/test';

/** Waits until the app's files are cached. The page must have been opened with `serviceWorkers: 'allow'`. */
export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Opens the URL of `page` in another tab of the same browser profile. */
export async function openNewTab(page: Page) {
  const newPage = await page.context().newPage();
  await newPage.goto(page.url());
  return newPage;
}

export async function reopenApp(page: Page) {
  await page.close();
  return openNewTab(page);
}
