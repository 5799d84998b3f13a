import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { useQuestion } from '@/components/ui/ask';
import { redirectLaunch, useLaunch } from '@/features/shell/launch-car';
import { closeRepository, getRepository } from '@/lib/database/connection';
import { useFirstScreenShown } from '@/lib/first-screen';
import { queryClient } from '@/lib/queries';
import { wipeDevice } from './device';

let running = null;

async function closeApp() {
  running?.unmount();
  running = null;
  queryClient.clear();
  for (const store of [useQuestion, useLaunch, useFirstScreenShown])
    store.setState(store.getInitialState(), true);
  await closeRepository();
}

/** Opens the whole app again, with its database and files as they were left. */
export async function restartApp(url = '/', { plainLaunch = false } = {}) {
  await closeApp();
  // renderRouter starts fake timers afresh, at the real time.
  const now = Date.now();
  running = renderRouter('src/app', { initialUrl: plainLaunch ? redirectLaunch({ path: url, initial: true }) : url });
  jest.setSystemTime(now);
  await waitFor(() => expect(screen.getAllByRole('heading').length).toBeGreaterThan(0), { timeout: 5000 });
  return getRepository();
}

/** Opens the whole app on a fresh install. `seed` may write records and set up the phone first. */
export async function launchApp({ url = '/', seed = async (_repository) => {} } = {}) {
  await closeApp();
  wipeDevice();
  await seed(await getRepository());
  return restartApp(url);
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pause(20);
}

export function field(label) {
  return screen.findByLabelText(new RegExp(`^${label}`));
}

export async function type(label, text) {
  fireEvent.changeText(await field(label), text);
}

export async function fill(texts) {
  for (const [label, text] of Object.entries(texts))
    await type(label, text);
}

export async function save(texts = {}) {
  await fill(texts);
  await tap('Save');
}

export async function pickDate(label, date) {
  const control = await field(label);
  if (Platform.OS === 'android')
    fireEvent.press(control);
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : control.props;
  act(() => picker.onValueChange({}, date));
}

export async function see(text) {
  await waitFor(() => expect(screen.getAllByText(text).length).toBeGreaterThan(0));
}

export async function seeFigure(text) {
  await waitFor(() => expect(screen.getByTestId('cost-per-distance')).toHaveTextContent(text));
}

/** Lets the app's timers run. */
export function pause(ms) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}
