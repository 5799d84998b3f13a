import { Linking } from 'react-native';

/** Opens the app's page in the phone's settings. Null where a page cannot do that. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
