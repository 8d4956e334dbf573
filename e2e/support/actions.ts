import type { Locator, Page } from '@playwright/test';
import type { TestServer } from '@trm/server/test/server';

type Scope = Page | Locator;

export const getButton = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
export const getField = (scope: Scope, label: string) => scope.getByRole('textbox', { name: label, exact: true });
/** Screens lower in the stack stay in the DOM, so text is matched only where it is visible. */
export const getText = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });
/** A list row, whose name starts with its title. */
export const getRow = (scope: Scope, title: string) => scope.getByRole('button', { name: title });
export const getDialog = (page: Page) => page.getByRole('dialog');
export const getTaskDetail = (page: Page) => page.getByRole('region', { name: 'Task', exact: true });

export function getCalendarDay(page: Page, calendarDate: string) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`);
}

export const pressButton = (scope: Scope, name: string | RegExp) => getButton(scope, name).click();
export const fillField = (scope: Scope, label: string, text: string) => getField(scope, label).fill(text);
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const openDestination = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name }).click();

export async function openSetting(page: Page, name: string) {
  await openDestination(page, 'Settings');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await getDialog(page)
    .getByRole('radio', { name: new RegExp(`^${optionLabel}`) })
    .click();
}

export async function selectOptions(page: Page, fieldLabel: string, optionLabels: string[]) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  for (const label of optionLabels)
    await getDialog(page)
      .getByRole('checkbox', { name: new RegExp(`^${label}`) })
      .click();
  await pressButton(getDialog(page), 'Done');
}

export async function chooseFiles(button: Locator, files: { name: string; mimeType: string; buffer: Buffer }[]) {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}

export function addPhoto(page: Page, fieldLabel: string, png: Buffer) {
  const field = page.getByRole('group', { name: fieldLabel, exact: true });
  return chooseFiles(getButton(field, 'Choose photo'), [{ name: 'photo.png', mimeType: 'image/png', buffer: png }]);
}

export async function requestSignInCode(page: Page, email: string) {
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send code');
}

export async function signIn(page: Page, server: TestServer, email: string) {
  await requestSignInCode(page, email);
  await fillField(page, 'Code', await server.smtp.takeSignInCode(email));
  await pressButton(page, 'Continue');
}

export async function signOut(page: Page) {
  await openSetting(page, 'Sign out');
  await pressButton(getDialog(page), 'Sign out');
}
