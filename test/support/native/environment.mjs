import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

/** Gives tests a `backend`: the server's own code, loaded by Node and not by jest, and Node's network. */
export default class extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        const modules = [
            '../world.js',
            '../../../dev/runner/visitors.mjs',
            '../../../dev/sample/cast.mjs',
            '../routes.js',
            '../../stored/releases.js',
            '../events.js',
            '../tasks.js',
            '../triggers.js',
            '../../../dev/sample/seed.mjs',
            '../../../functions/schedule/sweep.js',
            '../../../functions/core/store.js',
        ];
        const loaded = await Promise.all(modules.map((path) => import(path)));
        this.global.backend = Object.assign({ fetch }, ...loaded);
    }
}
