import { act, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import { Text } from 'react-native';
import { buildMember } from '../../../../../packages/domain/test/builders';
import { buildAssignedTask, buildNotification } from '../../../../../packages/domain/test/notifications';
import { renderSignedIn } from '../../../test/render';
import { unreadCountAtom } from './unread';
import { useMarkRecordRead } from './use-mark-record-read';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

function RecordDetail({ recordId }) {
  useMarkRecordRead(recordId);
  return <Text>{useAtomValue(unreadCountAtom)} unread</Text>;
}

test.each([
  ['a visible detail view marks only its own record as read', true, '1 unread'],
  ['a detail view under another screen marks nothing as read', false, '2 unread'],
])('%s', async (_name, isFocused, expectedText) => {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const member = buildMember();
  const tasks = [member, member].map((assignee) => buildAssignedTask(assignee, '2030-03-04T09:00:00.000Z'));
  const records = tasks.map((task) => ({ kind: 'notification', record: buildNotification(task) }));

  renderSignedIn(<RecordDetail recordId={tasks[0].id} />, { member, records });
  await screen.findByText(/unread/);
  // Flushes the effects of the first render.
  await act(async () => {});

  expect(screen.getByText(/unread/)).toHaveTextContent(expectedText);
});
