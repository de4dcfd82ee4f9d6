const APP_ID = process.env.GOODTURN_APP_ID ?? 'org.goodturn.app';
const BLUE = '#2563eb';

const settings = Object.fromEntries(
    ['GOODTURN_API_KEY', 'GOODTURN_AUTH_DOMAIN', 'GOODTURN_PROJECT_ID', 'GOODTURN_WEB_URL'].map((name) => [
        name,
        process.env[name] ?? '',
    ]),
);

// Sign-in mails link to the auth domain; claiming it opens them in the installed app.
const linkDomains = [settings.GOODTURN_AUTH_DOMAIN].filter(Boolean);

module.exports = {
    name: 'Goodturn',
    slug: 'goodturn',
    scheme: 'goodturn',
    version: require('./package.json').version,
    icon: 'assets/images/icon.png',
    userInterfaceStyle: 'automatic',
    experiments: { reactCompiler: true },
    // Sign-in mails name this app, and Firebase wants it registered, which the fallback id is not.
    extra: { settings, appId: process.env.GOODTURN_APP_ID },
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        associatedDomains: linkDomains.map((domain) => `applinks:${domain}`),
    },
    android: {
        package: APP_ID,
        adaptiveIcon: { foregroundImage: 'assets/images/adaptive-icon.png', backgroundColor: BLUE },
        intentFilters: linkDomains.map((host) => ({
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host, pathPrefix: '/__/auth/links' }],
        })),
    },
    web: {
        output: 'single',
        favicon: 'assets/images/favicon.png',
        description: require('./package.json').description,
        themeColor: BLUE,
    },
    plugins: [
        ['expo-router', { sitemap: false }],
        [
            'expo-splash-screen',
            {
                image: 'assets/images/splash.png',
                imageWidth: 120,
                backgroundColor: '#ffffff',
                dark: { backgroundColor: '#0a0a0a' },
            },
        ],
        [
            'expo-image-picker',
            {
                photosPermission: 'Goodturn uses the photos that you choose to share with your community.',
                cameraPermission: 'Goodturn uses the camera when you take a photo to share with your community.',
                microphonePermission: false,
            },
        ],
        [
            'expo-build-properties',
            { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
        ],
        ['@react-native-community/datetimepicker', {}],
    ],
};
