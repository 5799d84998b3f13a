import { screen } from '@testing-library/react-native';
import { redirectLaunch } from '@/features/shell/launch-car';
import { launchApp, restartApp, save, see, tap } from '@/testing/app';
import { phone } from '@/testing/phone';
import { aCar, aFillUp, insertLogbook } from '@/testing/records';

async function twoCars(repository) {
  await insertLogbook(repository, { car: aCar({ name: 'A' }), fillUps: [aFillUp(10000), aFillUp(10500)] });
  await insertLogbook(repository, { car: aCar({ id: 'b', name: 'B' }) });
}

const title = () => screen.getAllByRole('heading')[0].props.children;

it.each([['right', 'b'], ['empty', ''], ['out of date', 'car']])('check 9: the launch car opens directly when its cache is %s', async (_state, cached) => {
  await launchApp({ url: '/settings', seed: twoCars });
  await tap(/^Launch car/);
  await tap('B');
  expect(phone.mmkv.get('launchCarId')).toBe('b');
  phone.mmkv.set('launchCarId', cached);
  await restartApp('/', { plainLaunch: true });
  expect(title()).toBe('B');
  await tap('Back');
  await see('Garage');
});

it('resets the launch car when that car is deleted', async () => {
  const repository = await launchApp({ seed: twoCars });
  await repository.update('settings', 'settings', { launchCarId: 'b' });
  await repository.delete('cars', 'b');
  await restartApp('/', { plainLaunch: true });
  expect([title(), phone.mmkv.get('launchCarId')]).toEqual(['Garage', '']);
});

it('redirects a plain launch only', () => {
  phone.mmkv.set('launchCarId', 'b');
  expect(['/', 'tankful://', 'tankful:///', 'tankful://settings'].map(path => redirectLaunch({ path, initial: true }))).toEqual(['/cars/b', '/cars/b', '/cars/b', 'tankful://settings']);
  expect(redirectLaunch({ path: '/', initial: false })).toBe('/');
});

it('applies units, currency and language at once', async () => {
  await launchApp({ url: '/settings', seed: twoCars });
  await tap(/^Distance/);
  await tap('Miles');
  await tap(/^Currency symbol/);
  await save({ Symbol: '£' });
  await tap(/^Language/);
  await tap('中文');
  await tap('返回');
  await see('£1.03/mi');
  expect(title()).toBe('车库');
});
