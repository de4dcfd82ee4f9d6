/**
 * Runs `main(atExit)`. However it ends, by returning, failing or Ctrl-C, whatever it handed to `atExit` is stopped,
 * last first, before the process exits.
 */
export async function runUntilDone(main) {
    const stops = [];
    const interrupted = new Promise((resolve) => {
        for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
    });
    const finished = main((stop) => stops.push(stop)).then(() => 0);
    const exitCode = await Promise.race([finished, interrupted]).catch((error) => {
        console.error(error.shortMessage ?? (error.constructor === Error ? error.message : error));
        return 1;
    });
    while (stops.length > 0) await stops.pop()();
    process.exit(exitCode);
}

/** Options for a child in its own process group: a terminal's Ctrl-C passes it by, so it is asked to stop just once. */
export const IN_BACKGROUND = { detached: true, all: true, buffer: false, reject: false, stdin: 'ignore' };

export async function stopChild(child) {
    child.kill('SIGINT');
    await child;
}
