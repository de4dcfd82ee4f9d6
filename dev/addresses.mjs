export const PROJECT_ID = 'demo-goodturn';

const SERVICES = ['app', 'auth', 'firestore', 'functions', 'media', 'hub', 'logging', 'requests', 'eventarc', 'tasks'];

/** Each local service listens at a fixed distance from the app's port, so one bundle serves any set of ports. */
export const portsFrom = (appPort) =>
    Object.fromEntries(SERVICES.map((name, index) => [name, Number(appPort) + index]));
