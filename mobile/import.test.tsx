import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';

import { buildRecords } from '../core/test/builders';
import { advanceTimers, renderApp } from './test/renderApp';

async function openImport() {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('daylark://import');
  const { services } = renderApp(buildRecords({ user: { tier: 'pro' } }));
  await act(async () => services.connectivity.setConnected(true));
  await advanceTimers();
  return services;
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

beforeEach(() => {
  jest.useFakeTimers();
  // A failed request would put the app offline, where no picker opens.
  axios.defaults.adapter = () => new Promise(() => undefined);
});

test('a denied camera permission is explained, and leads to the settings', async () => {
  const { documentSource, device } = await openImport();
  jest.mocked(documentSource.pickFiles).mockResolvedValueOnce(null);

  await pressButton('Scan pages');
  expect(screen.getByText('Daylark needs the camera to photograph your pages.')).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(device.openSettings).toHaveBeenCalledTimes(1);
});

test('a picker that throws shows a notice, and opens again', async () => {
  const { documentSource } = await openImport();
  jest.mocked(documentSource.pickFiles).mockRejectedValueOnce(new Error('Decoding failed.'));

  await pressButton('Choose photos');
  expect(screen.getByText('That couldn’t be opened. Please try again.')).toBeOnTheScreen();
  await pressButton('Choose photos');

  expect(documentSource.pickFiles).toHaveBeenCalledTimes(2);
});
