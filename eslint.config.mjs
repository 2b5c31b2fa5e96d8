import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];
const NOT_IN_HERMES = 'Hermes lacks this, although Jest and the preview have it.';
const LITERAL_TEXT = String.raw`:matches(JSXText[value=/\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])`;

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '{app,dev}/{android,ios}', 'app/assets/engine', 'dev/public']),
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    name: 'source',
    files: ['{app,contract,dev,engine,relay}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    name: 'react',
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > ${LITERAL_TEXT}`,
          message: 'React Native refuses text outside <Text>, although Jest and the preview show it.',
        },
      ],
    },
  },
  {
    name: 'hermes',
    files: ['{app,contract}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['WebAssembly', 'crypto', 'Buffer'].map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: NOT_IN_HERMES,
        })),
      ],
    },
  },
  {
    name: 'tests',
    files: TESTS,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
      'jest/no-disabled-tests': 'error',
    },
  },
  {
    name: 'configuration',
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
