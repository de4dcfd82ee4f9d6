import path from 'node:path';
import { execa } from 'execa';

export const ROOT = path.dirname(import.meta.dirname);

/** Runs Expo's CLI in an entry's folder, with no account, network or terminal. */
export const expo = (folder, args, { env, ...options } = {}) =>
    execa('expo', args, {
        cwd: folder,
        preferLocal: true,
        env: {
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_NO_TYPESCRIPT_SETUP: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
            ...env,
        },
        ...options,
    });
