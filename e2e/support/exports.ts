import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readRecords } from '@trm/server/test/exports';
import { getDialog, pressButton } from './actions';

/** Exports through the button `label`, and returns the workbook's rows keyed by its headers. */
export async function downloadWorkbook(page: Page, label = 'Export') {
  await pressButton(page, label);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(getDialog(page), 'Export')]);
  return { fileName: download.suggestedFilename(), records: await readRecords(await readFile(await download.path())) };
}
