import { screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { foundFamily, openApp, press, useServer } from './phone/app';
import { phone } from './phone/hardware';

const { earlier } = useServer();

test('a camera that is not allowed says why, leads to Settings, and starts on the way back', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const appState = jest.spyOn(AppState, 'addEventListener');
  await earlier(foundFamily);
  phone.cameraAllowed = false;
  openApp();
  await press('Add');
  await press('Take photo');
  expect(await screen.findByText(/needs the camera to photograph notices/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();

  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  phone.cameraAllowed = true;
  for (const [event, listener] of appState.mock.calls) if (event === 'change') listener('active');
  expect(await screen.findByRole('button', { name: 'Shutter', disabled: false })).toBeOnTheScreen();
});
