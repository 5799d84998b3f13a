import { resolve } from 'node:path';
import antfu from '@antfu/eslint-config';
import i18nJson from 'eslint-plugin-i18n-json';

// One of the plugins calls this, and Node 20 lacks it.
Object.groupBy ??= (items, keyOf) => [...items].reduce((groups, item) => ({ ...groups, [keyOf(item)]: [...groups[keyOf(item)] ?? [], item] }), {});

/** A feature may import only those before it. */
const FEATURES = ['cars', 'fill-ups', 'extras', 'reminders', 'maintenance', 'running-cost', 'dashboard', 'garage', 'transfer', 'settings', 'shell'];
const TESTS = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];

const NATIVE = {
  regex: '^(expo-(sqlite|file-system|image-picker|image-manipulator|notifications|sharing|document-picker|crypto|haptics)|react-native-mmkv|@react-native-community/datetimepicker)',
  message: 'Native modules belong in lib/device and lib/database.',
};
const WHOLE = { regex: '^(date-fns|es-toolkit(/[^/]+)?|lucide-react-native|zod)$', allowTypeImports: true, message: 'Import only the part that is used.' };

function layer(files, above, native = [NATIVE]) {
  const upward = above.map(folder => ({ regex: `^(@/|(\\.\\./)+)(features/)?${folder}(/|$)`, message: 'Imports run one way: app, features in their order, components, lib.' }));
  return { files, ignores: TESTS, rules: { 'ts/no-restricted-imports': ['error', { patterns: [WHOLE, ...native, ...upward] }] } };
}

export default antfu(
  { react: true, typescript: true, stylistic: { semi: true }, markdown: false, yaml: false, pnpm: false, jsonc: false, ignores: ['dist*', '.expo'] },
  {
    rules: {
      'ts/consistent-type-definitions': ['error', 'type'],
      'unicorn/filename-case': ['error', { case: 'kebabCase' }],
      'react-naming-convention/use-state': 'off',
      'react-refresh/only-export-components': 'off',
      // It suggests toSorted and its kin, which the phone's engine lacks.
      'e18e/prefer-array-to-sorted': 'off',
      'e18e/prefer-array-to-reversed': 'off',
      'e18e/prefer-static-regex': 'off',
    },
  },
  {
    files: ['{src,scripts}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { 'ts/no-floating-promises': 'error', 'ts/explicit-module-boundary-types': 'error' },
  },
  layer(['src/app/**'], []),
  ...FEATURES.map((name, index) => layer([`src/features/${name}/**`], ['app', ...FEATURES.slice(index + 1)])),
  layer(['src/components/**'], ['app', 'features']),
  layer(['src/lib/**'], ['app', 'features', 'components']),
  layer(['src/lib/{device,database}/**'], ['app', 'features', 'components'], []),
  {
    files: ['src/translations/*.json'],
    plugins: { 'i18n-json': i18nJson },
    processor: { meta: { name: 'translations' }, ...i18nJson.processors['.json'] },
    rules: { 'i18n-json/valid-json': 'error', 'i18n-json/identical-keys': ['error', { filePath: resolve('src/translations/en.json') }], 'style/no-multiple-empty-lines': 'off', 'style/spaced-comment': 'off' },
  },
  { files: ['scripts/**'], rules: { 'no-console': 'off' } },
  { files: TESTS, rules: { 'ts/no-require-imports': 'off', 'react/no-unnecessary-use-prefix': 'off', 'react-hooks/rules-of-hooks': 'off' } },
);
