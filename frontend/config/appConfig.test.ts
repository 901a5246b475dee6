import type { ConfigContext } from 'expo/config';
import bundledVersions from 'expo/bundledNativeModules.json';

import createConfig from '../app.config';
import { expo as config } from '../app.json';
import { dependencies } from '../package.json';

function createBuildConfig(environment: Record<string, string>) {
  Object.assign(process.env, environment);
  return createConfig({ config } as ConfigContext);
}

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EAS_BUILD_PROFILE;
});

it('depends on the version of each native module that Expo is built with', () => {
  const names = Object.keys(dependencies).filter((name) => name in bundledVersions);
  expect(names.filter((name) => dependencies[name] !== bundledVersions[name])).toEqual([]);
});

it('claims the share links of the API’s host on both platforms', () => {
  const { ios, android } = createBuildConfig({ EXPO_PUBLIC_API_URL: 'https://api.example.com' });
  expect(ios?.associatedDomains).toEqual(['applinks:api.example.com']);
  expect(android?.intentFilters).toMatchObject([{ data: [{ host: 'api.example.com', pathPrefix: '/s/' }] }]);
});

it.each([{}, { EXPO_PUBLIC_API_URL: 'http://api.example.com' }])(
  'refuses a store build with %j',
  (address) => {
    expect(() => createBuildConfig({ EAS_BUILD_PROFILE: 'production', ...address })).toThrow('https address');
  },
);

it('keeps the layout left to right, since the canvas positions its labels by `left`', () => {
  expect(config.plugins).toContainEqual(['expo-localization', { supportsRTL: false }]);
});
