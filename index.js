import Constants from 'expo-constants';
import { openFirebase } from './data/openFirebase';
import { start } from './start';
import { requireSettings } from './utils/requireSettings.mjs';

const { extra } = Constants.expoConfig;
const settings = requireSettings(extra.settings);

// A deployment adds its `pushService` and `mediaStore` here; see docs/deploying.md.
start({
    ...openFirebase({
        apiKey: settings.GOODTURN_API_KEY,
        authDomain: settings.GOODTURN_AUTH_DOMAIN,
        projectId: settings.GOODTURN_PROJECT_ID,
    }),
    webUrl: settings.GOODTURN_WEB_URL.replace(/\/$/, ''),
    appId: extra.appId,
});
