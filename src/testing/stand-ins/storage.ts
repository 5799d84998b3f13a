jest.mock('react-native-mmkv', () => ({ createMMKV: () => ({
  getString: key => require('../phone').phone.mmkv.get(key),
  set: (key, value) => require('../phone').phone.mmkv.set(key, value),
}) }));

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: require('../phone').phone.language }] }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
