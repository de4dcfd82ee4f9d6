const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only from those after it. */
const LAYERS = ['app', 'components', 'context', 'data', 'services', 'utils', 'functions'];
const TOOLING = ['dev', 'test', 'bench', 'scripts'];
const CLIENT = LAYERS.slice(0, -1);

const zones = [
    ...LAYERS.map((layer, index) => ({ target: layer, from: [...LAYERS.slice(0, index), ...TOOLING] })),
    { target: ['index.js', 'start.jsx'], from: TOOLING },
    { target: 'scripts', from: 'dev' },
    { target: [...CLIENT, 'functions/domain'], from: 'functions', except: ['./domain'] },
];

const forbid = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

module.exports = defineConfig([
    { ignores: ['dist/', '.local/', '**/.expo/', 'ios/', 'android/'] },
    js.configs.recommended,
    expo,
    {
        rules: {
            'import/no-restricted-paths': ['error', { zones }],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
            'max-lines': ['error', 300],
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'object-shorthand': 'error',
            'prefer-const': 'error',
        },
        settings: { 'import/ignore': ['node_modules'], 'import/resolver': { typescript: true } },
    },
    {
        files: ['{app,components,context,services,utils}/**'],
        rules: forbid(['firebase/*'], 'Only data/ talks to Firebase.'),
    },
    {
        files: ['functions/domain/**'],
        rules: forbid(['firebase*', 'react*', 'expo*', 'node:*'], 'The domain is pure, and shared by app and server.'),
    },
    {
        files: ['*.config.js', `{functions,${TOOLING}}/**`],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['test/{native,faults}/**', 'test/support/native/**'],
        languageOptions: { globals: globals.jest },
    },
]);
