import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { formFieldSchema } from '@trm/domain/forms/schemas';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createRef, useState } from 'react';
import { Linking } from 'react-native';
import { renderSignedIn } from '../../../test/render';
import { Button } from '../../ui/Button';
import { ResponseForm } from '../forms/ResponseForm';

jest.mock('expo-image-picker');
jest.mock('./shrink-photo', () => ({ shrinkPhoto: async ({ uri }) => uri }));

const photoField = formFieldSchema.parse({ id: 'shelf', label: 'Shelf', type: 'photo', mandatory: true });

async function denyCameraInForm() {
  const formRef = createRef();
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  renderSignedIn(<ResponseForm ref={formRef} fields={[photoField]} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Take photo' }));
  await screen.findByText('Allow photo access in Settings');
  return formRef;
}

test('denied camera permission leads to Settings instead of the camera', async () => {
  await denyCameraInForm();
  await userEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a mandatory photo blocks Submit after permission is denied', async () => {
  const formRef = await denyCameraInForm();

  expect(await act(() => formRef.current.validateAnswers())).toBeNull();
  expect(screen.getByText('A photo is required')).toBeOnTheScreen();
});

function RestartableForm({ onDraftChange }) {
  const [startCount, setStartCount] = useState(0);
  const fields = [{ ...photoField, id: 'door', label: 'Door' }, photoField];
  return (
    <>
      <Button label="Restart" onPress={() => setStartCount(startCount + 1)} />
      <ResponseForm key={startCount} draftId="task/1/1" fields={fields} onDraftChange={onDraftChange} />
    </>
  );
}

if (process.env.EXPO_OS === 'android') {
  test('a photo taken while the app was destroyed arrives on its own field', async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
    jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => {}));
    jest.mocked(getPendingResultAsync).mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
    const onDraftChange = jest.fn();
    renderSignedIn(<RestartableForm onDraftChange={onDraftChange} />);
    await userEvent.press((await screen.findAllByRole('button', { name: 'Take photo' }))[1]);
    await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

    await waitFor(() => expect(onDraftChange).toHaveBeenCalled());
    expect(onDraftChange.mock.lastCall[0].values).toEqual({ door: null, shelf: [expect.stringMatching(/^\/files\//)] });
  });
}
