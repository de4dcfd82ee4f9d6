import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { execa } from 'execa';
import { expo, ROOT } from '../../scripts/expo.mjs';

const FIRST_DOWNLOAD_LIMIT = 750_000;
const OUTPUT = path.join(ROOT, '.local/release');

const env = {
    GOODTURN_API_KEY: 'release-check-key',
    GOODTURN_AUTH_DOMAIN: 'auth.example.org',
    GOODTURN_PROJECT_ID: 'release-check',
    GOODTURN_WEB_URL: 'https://app.example.org',
    GOODTURN_APP_ID: 'org.example.goodturn',
};

const DEV_MATTER = /demo-goodturn|goodturn-dev|dana@example|Dev mailbox|emulator\/v1/;

const filesIn = (folder, pattern) =>
    readdirSync(folder, { recursive: true })
        .filter((file) => pattern.test(file))
        .map((file) => path.join(folder, file));

function assertFreeOfDev(files) {
    assert.notEqual(files.length, 0);
    assert.deepEqual(
        files.filter((file) => DEV_MATTER.test(readFileSync(file, 'latin1'))),
        [],
    );
}

test('a build names the settings that it lacks', async () => {
    const building = execa('node', ['scripts/build.mjs'], {
        env: { ...env, GOODTURN_API_KEY: '', GOODTURN_WEB_URL: '' },
    });
    await assert.rejects(building, { stderr: 'Goodturn is not configured: set GOODTURN_API_KEY, GOODTURN_WEB_URL.' });
});

test('sign-in mails name a phone app only where the deployment has one', async () => {
    const appIdWith = async (settings) =>
        (await execa('node', ['--print', "require('./app.config.js').extra.appId ?? ''"], { env: settings })).stdout;
    assert.equal(await appIdWith(env), env.GOODTURN_APP_ID);
    assert.equal(await appIdWith({ ...env, GOODTURN_APP_ID: undefined }), '');
});

test('the web export is configured, free of dev/ and within its first download', async (context) => {
    await execa('node', ['scripts/build.mjs'], { env });
    assertFreeOfDev(filesIn('dist', /\.(js|html)$/));
    const scripts = [...readFileSync('dist/index.html', 'utf8').matchAll(/<script src="([^"]+)"/g)].map(([, file]) =>
        readFileSync(`dist${file}`),
    );
    assert.ok(scripts.some((script) => script.includes(env.GOODTURN_API_KEY)));
    const bytes = scripts.reduce((sum, script) => sum + gzipSync(script).length, 0);
    context.diagnostic(`${Math.round(bytes / 1000)} kB gzip before the first screen`);
    assert.ok(bytes <= FIRST_DOWNLOAD_LIMIT, `${bytes} bytes`);
});

test('the iOS and Android exports are free of dev/', async () => {
    const folder = path.join(OUTPUT, 'phones');
    // The Hermes compiler has no build for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    await expo(ROOT, ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...flags], {
        env,
    });
    for (const platform of ['ios', 'android'])
        assertFreeOfDev(filesIn(path.join(folder, '_expo/static/js', platform), /./));
});

test('the native projects carry the app id, the link claims and only the permissions that are used', async () => {
    // Prebuild rewrites package.json, so it works on a copy.
    const folder = path.join(OUTPUT, 'prebuild');
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
    for (const file of ['package.json', 'app.config.js', 'index.js', 'assets'])
        cpSync(file, path.join(folder, file), { recursive: true });
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'));
    await expo(folder, ['prebuild', '--no-install'], { env });
    const read = (file) => readFileSync(path.join(folder, file), 'utf8');

    assert.match(
        read('ios/Goodturn.xcodeproj/project.pbxproj'),
        /PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.goodturn/,
    );
    assert.match(read('ios/Goodturn/Goodturn.entitlements'), /applinks:auth\.example\.org/);
    assert.match(read('ios/Goodturn/Info.plist'), /NSCameraUsageDescription<\/key>\s*<string>Goodturn uses the camera/);
    assert.match(
        read('ios/Goodturn/Info.plist'),
        /NSPhotoLibraryUsageDescription<\/key>\s*<string>Goodturn uses the photos/,
    );
    assert.doesNotMatch(read('ios/Goodturn/Info.plist'), /Microphone/);

    const manifest = read('android/app/src/main/AndroidManifest.xml');
    assert.match(read('android/app/build.gradle'), /applicationId 'org\.example\.goodturn'/);
    assert.match(manifest, /autoVerify="true"[^]*host="auth\.example\.org" android:pathPrefix="\/__\/auth\/links"/);
    assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
});

test('the functions are staged with the versions that were tested', async () => {
    await execa('node', ['scripts/stageFunctions.mjs']);
    const adminIn = (folder) =>
        JSON.parse(readFileSync(`${folder}/package-lock.json`)).packages['node_modules/firebase-admin'].version;
    assert.equal(adminIn('.local/functions'), adminIn('.'));
});
