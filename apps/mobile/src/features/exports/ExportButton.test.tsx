import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ORG_ID } from '../../../../../packages/domain/test/builders';
import { renderSignedIn } from '../../../test/render';
import { ExportButton } from './ExportButton';
import { saveExport } from './save-export';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = Uint8Array.from('Task,Status', (character) => character.charCodeAt(0)).buffer;
const FILE_RESPONSE = {
  ok: true,
  headers: new Headers({ 'content-disposition': 'attachment; filename="results.csv"' }),
  arrayBuffer: async () => CONTENT,
};

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  globalThis.fetch = jest.fn().mockResolvedValue(FILE_RESPONSE);
});

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const waitForDialogToClose = () => waitFor(() => expect(screen.queryByText('Format')).toBeNull());
const getSharedFile = (callIndex = 0) => new File(jest.mocked(shareAsync).mock.calls[callIndex][0]);

async function startCsvExport() {
  renderSignedIn(<ExportButton label="Export results" path="/responses/export" query={{ flagged: true }} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Export results' }));
  await userEvent.press(screen.getByRole('radio', { name: 'CSV' }));
  await pressButton('Export');
}

test('the share sheet receives the downloaded file', async () => {
  await startCsvExport();
  await waitForDialogToClose();

  expect(getSharedFile().name).toBe('results.csv');
  expect(await getSharedFile().text()).toBe('Task,Status');
});

test('the token is sent in a header, not in the URL', async () => {
  await startCsvExport();
  await waitForDialogToClose();

  expect(fetch).toHaveBeenCalledWith(
    `http://127.0.0.1:0/orgs/${ORG_ID}/responses/export?flagged=true&format=csv`,
    expect.objectContaining({ headers: { authorization: 'Bearer token' } }),
  );
});

test.each([
  ['an interrupted transfer', { arrayBuffer: () => Promise.reject(new Error('terminated')) }],
  ['a Wi-Fi login page', { headers: new Headers() }],
])('%s is an error and is not shared', async (_name, overrides) => {
  fetch.mockResolvedValueOnce({ ...FILE_RESPONSE, ...overrides });
  await startCsvExport();

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a refusal shows the server’s message with Retry', async () => {
  const problem = { type: 'about:blank', title: '', status: 429, code: 'rate-limited', detail: 'Wait a minute.' };
  fetch.mockResolvedValueOnce({ ok: false, json: async () => problem });
  await startCsvExport();
  await screen.findByText('Wait a minute.');
  await pressButton('Retry');
  await waitForDialogToClose();

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('Cancel aborts the request', async () => {
  fetch.mockImplementationOnce(
    (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await startCsvExport();
  await pressButton('Cancel');

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('an export deletes the previous one from the device', async () => {
  await saveExport({ name: 'first.csv', mediaType: 'text/csv', content: CONTENT });
  await saveExport({ name: 'second.csv', mediaType: 'text/csv', content: CONTENT });

  expect([getSharedFile(0).exists, getSharedFile(1).exists]).toEqual([false, true]);
});
