import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import process from 'node:process';

// What `expo config --type introspect` does, without the CLI and its network look-up.
const INTROSPECT = `
  const { getPrebuildConfigAsync } = require('@expo/prebuild-config');
  const { compileModsAsync } = require('@expo/config-plugins');
  const options = { projectRoot: process.cwd(), platforms: ['ios', 'android'], introspect: true, assertMissingModProviders: false };
  getPrebuildConfigAsync(options.projectRoot, options).then(({ exp }) => compileModsAsync(exp, options)).then(config => console.log(JSON.stringify(config)));
`;

const config = JSON.parse(execFileSync(process.execPath, ['-e', INTROSPECT], { encoding: 'utf8', env: { ...process.env, TANKFUL_DEV_BUILD: '' } }));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

describe('the release configuration', () => {
  it.each(['INTERNET', 'ACCESS_NETWORK_STATE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'])('removes the Android permission %s', (name) => {
    const entries = manifest['uses-permission'].filter(entry => entry.$['android:name'] === `android.permission.${name}`);
    expect(entries.map(entry => entry.$['tools:node'])).toEqual(['remove']);
  });

  it('keeps the database out of Android cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('has no push entitlement, and asks iOS for the camera and photos only', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
    expect(Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription')).sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it('words both permissions in English and Chinese', () => {
    expect(Object.values(config.locales.en.ios)).toEqual([ios.infoPlist.NSCameraUsageDescription, ios.infoPlist.NSPhotoLibraryUsageDescription]);
    expect(Object.values(config.locales['zh-Hans'].ios)).toEqual([expect.stringContaining('拍摄'), expect.stringContaining('选择')]);
  });

  it('embeds the three fonts', () => {
    const [, { fonts }] = config.plugins.find(plugin => plugin[0] === 'expo-font');
    expect(fonts.filter(existsSync)).toHaveLength(3);
    expect(ios.infoPlist.UIAppFonts).toEqual(['Inter-Regular.ttf', 'Inter-Medium.ttf', 'Inter-Bold.ttf']);
  });
});
