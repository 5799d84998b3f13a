import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { readFile } from '@/lib/device/files';
import { launchApp, restartApp, see, seeFigure, tap, type } from '@/testing/app';
import { storedFiles } from '@/testing/device';
import { phone } from '@/testing/phone';
import { aCar, aFillUp, insertLogbook } from '@/testing/records';

async function addCarWithPhoto(size) {
  const repository = await launchApp();
  await tap('Add car');
  await type('Name', 'Test');
  await type('Starting odometer', '10000');
  phone.photos = [size];
  await tap('Choose photo');
  await screen.findByLabelText('Photo 1');
  return repository;
}

it('check 1: a fresh install shows the empty Garage', async () => {
  await launchApp();
  await see('Add your first car');
  expect(screen.getByRole('button', { name: 'Add car' })).toBeOnTheScreen();
});

it('check 2: a new car shows its photo and no cost yet, also after a restart', async () => {
  await addCarWithPhoto({ width: 4000, height: 3000 });
  await tap('Save');
  await seeFigure('—');
  await see('Add two fill-ups to see cost per km');
  await restartApp();
  await see('—');
  expect(await screen.findByLabelText('Photo')).toHaveProp('source', { uri: expect.stringContaining((await storedFiles())[0]) });
});

it.each([
  [{ width: 4000, height: 3000 }, { width: 1600, height: 1200 }],
  [{ width: 1000, height: 3200 }, { width: 500, height: 1600 }],
  [{ width: 800, height: 600 }, { width: 800, height: 600 }],
])('stores a photo of %j as a JPEG of %j', async (picked, stored) => {
  await addCarWithPhoto(picked);
  const [path] = await storedFiles();
  expect(JSON.parse(new TextDecoder().decode((await readFile(path)).subarray(0, -2)))).toMatchObject({ ...stored, format: 'jpeg' });
});

it('asks before leaving a form, and keeps no photo of a discarded one', async () => {
  const repository = await addCarWithPhoto({ width: 10, height: 10 });
  await tap('Back');
  await tap('Keep editing');
  await tap('Back');
  await tap('Discard');
  await see('Add your first car');
  await waitFor(async () => expect(await storedFiles()).toEqual([]));
  expect(await repository.list('cars')).toEqual([]);
});

it('explains a denied camera, links to the settings and still saves', async () => {
  const repository = await launchApp({ url: '/cars/new', seed: async () => void (phone.cameraAllowed = false) });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await tap('Take photo');
  await see(/camera is switched off/);
  await tap('Open system settings');
  expect(openSettings).toHaveBeenCalled();
  await tap('Save');
  await see('Fill this in');
  await type('Name', 'Test');
  await tap('Save');
  await seeFigure('—');
  expect(await repository.list('cars')).toMatchObject([{ name: 'Test', initialOdometerKm: null }]);
});

it('deletes a car with its records and photo after a long press and a confirmation', async () => {
  const repository = await addCarWithPhoto({ width: 10, height: 10 });
  await tap('Save');
  await seeFigure('—');
  await repository.insert('fillUps', aFillUp(10100, 40, { carId: (await repository.list('cars'))[0].id }));
  await tap('Back');
  fireEvent(await screen.findByText('Test'), 'longPress');
  await tap('Delete');
  await see('Delete Test?');
  await tap('Delete');
  await see('Add your first car');
  expect([await repository.list('fillUps'), await storedFiles()]).toEqual([[], []]);
});

it('moves an archived car to the end and stops launching into it', async () => {
  const repository = await launchApp({ seed: async (seeded) => {
    await insertLogbook(seeded, { car: aCar({ name: 'Old' }) });
    await insertLogbook(seeded, { car: aCar({ id: 'b', name: 'New' }) });
  } });
  await repository.update('settings', 'settings', { launchCarId: 'car' });
  await tap('Options for Old');
  await tap(/^Archive/);
  await see('Archived');
  expect(screen.getAllByText(/^(Old|New)$/).map(text => text.props.children)).toEqual(['New', 'Old']);
  expect((await repository.settings()).launchCarId).toBeNull();
});

it('starts in the phone\'s language', async () => {
  await launchApp({ seed: async () => {
    phone.databases.clear();
    phone.language = 'zh';
  } });
  await see('添加你的第一辆车');
});

it('refuses a database from a newer app and leaves it whole', async () => {
  await launchApp({ seed: seeded => insertLogbook(seeded) });
  const connection = phone.databases.get('tankful.db');
  await connection.execAsync('PRAGMA user_version = 99');
  await expect(restartApp()).rejects.toThrow('newer version');
  await see(/saved by a newer version/);
  expect(await connection.getAllAsync('SELECT name FROM cars', [])).toEqual([{ name: 'Test' }]);
});

it.each(['/cars/gone', '/cars/car/fill-ups/gone', '/nowhere/at/all'])('leads from the dead link %s to the Garage', async (url) => {
  await launchApp({ url, seed: seeded => insertLogbook(seeded) });
  await tap('Go to the Garage');
  expect(await screen.findByRole('button', { name: 'Add car' })).toBeOnTheScreen();
});
