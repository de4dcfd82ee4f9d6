const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const root = path.dirname(__dirname);

/** Each entry is an Expo project of its own, bundled in the same way. */
module.exports = (projectFolder) =>
    withNativeWind(getDefaultConfig(projectFolder), {
        input: path.join(root, 'app/globals.css'),
        inlineRem: 16,
        disableTypeScriptGeneration: true,
    });
