import { act, screen, userEvent } from '@testing-library/react-native';
import { formFieldSchema } from '@trm/domain/forms/schemas';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { Linking } from 'react-native';
import { renderSignedIn } from '../../../test/render';
import { ResponseForm } from '../forms/ResponseForm';

jest.mock('expo-image-picker');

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
