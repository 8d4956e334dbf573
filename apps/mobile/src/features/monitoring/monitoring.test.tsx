import { render, screen, userEvent } from '@testing-library/react-native';
import { buildMember } from '../../../../../packages/domain/test/builders';
import { buildAssignedTask } from '../../../../../packages/domain/test/notifications';
import { renderSignedIn } from '../../../test/render';
import { Button } from '../../ui/Button';
import { useSyncClient } from '../sync/client';
import { QueueBreadcrumbs } from './QueueBreadcrumbs';
import { StartupGate } from './StartupGate';

function StartButton({ task }) {
  const client = useSyncClient();
  const command = { kind: 'task', recordId: task.id, action: { type: 'start' } };
  return <Button label="Start" onPress={() => client.dispatch(command, task)} />;
}

test('a failure to start shows a message', async () => {
  render(<StartupGate pendingServices={Promise.reject(new Error('The keychain is locked'))} />);

  expect(await screen.findByText('The app couldn’t start')).toBeOnTheScreen();
});

test('each change of the queue’s size leaves a breadcrumb', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const monitor = { reportError: jest.fn(), leaveBreadcrumb: jest.fn() };
  const task = buildAssignedTask(buildMember(), '2030-03-04T09:00:00.000Z');
  renderSignedIn(
    <>
      <QueueBreadcrumbs />
      <StartButton task={task} />
    </>,
    { services: { monitor } },
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Start' }));

  expect(monitor.leaveBreadcrumb.mock.calls).toEqual([
    [{ type: 'queue-size', size: 0 }],
    [{ type: 'queue-size', size: 1 }],
  ]);
});
