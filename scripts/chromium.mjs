import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium on PATH, or the one that CHROMIUM names. */
export function chromiumOptions() {
    const executablePath =
        process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) throw new Error('Chromium is not on PATH; install it, or set CHROMIUM to its location.');
    // Everything that these browsers need is on this machine.
    return { executablePath, args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'] };
}
