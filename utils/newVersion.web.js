/**
 * Calls `offer(update)` once a new version has been downloaded. `update()` switches every open tab to it, which loses
 * nothing, since drafts and the outbox are on the device.
 */
export async function onNewVersion(offer) {
    const workers = navigator.serviceWorker;
    const registration = await workers?.ready;
    if (!registration) return;

    function offerWaiting() {
        const { waiting } = registration;
        if (!waiting) return;
        workers.addEventListener('controllerchange', () => location.reload());
        offer(() => waiting.postMessage({ type: 'SKIP_WAITING' }));
    }

    const watchInstalling = () => registration.installing?.addEventListener('statechange', offerWaiting);
    registration.addEventListener('updatefound', watchInstalling);
    watchInstalling();
    offerWaiting();
    // An installed app stays open for days, and a browser looks for updates only when a page loads.
    document.addEventListener('visibilitychange', () => registration.update().catch(() => {}));
}
