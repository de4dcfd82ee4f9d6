import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const UNCOMPILED = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    'nativewind',
    '@gorhom',
    '@likashefqet',
    '@notifee',
    'firebase',
    '@firebase/(?!firestore)',
];

const projectFor = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/..`,
    testMatch: ['<rootDir>/test/native/*.test.jsx'],
    modulePathIgnorePatterns: ['<rootDir>/.local/'],
    testEnvironment: '<rootDir>/test/support/native/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/native/nativeModules.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
        '\\.m?[jt]sx?$': [
            'babel-jest',
            {
                caller: { name: 'metro', bundler: 'jest', platform },
                plugins: ['@babel/plugin-transform-dynamic-import'],
            },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/plugin/', '/babel-preset/'],
    moduleNameMapper: {
        // A phone's Firestore talks through React Native's networking, which is native code; this build uses Node's.
        '^@firebase/firestore$': require.resolve('@firebase/firestore'),
        // Metro follows these packages' `react-native` field; the worklets of their `main` builds do not run.
        '^(@gorhom/bottom-sheet|@likashefqet/react-native-image-zoom)$': '$1/src',
    },
});

const faults = { ...projectFor('ios'), displayName: 'faults', testMatch: ['<rootDir>/test/faults/*.test.js'] };

export default {
    projects: [projectFor('ios'), projectFor('android'), faults],
    maxWorkers: 2,
    testTimeout: 300_000,
    forceExit: true,
};
