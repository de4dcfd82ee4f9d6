export function requireSettings(settings) {
    const missing = Object.keys(settings).filter((name) => !settings[name]);
    if (missing.length > 0) throw new Error(`Goodturn is not configured: set ${missing.join(', ')}.`);
    return settings;
}
