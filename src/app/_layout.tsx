export { RootLayout as default } from '@/features/shell/root-layout';

/** Whatever screen the app opens on, Back leads to the Garage. */
export const unstable_settings = { anchor: 'index' };
