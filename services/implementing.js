/** Returns a handed-in service, or null for none, after checking that it has its interface's methods. */
export function implementing({ name, methods }, service) {
    if (!service) return null;
    const missing = methods.filter((method) => typeof service[method] !== 'function');
    if (missing.length > 0) throw new Error(`The ${name} lacks ${missing.join(', ')}.`);
    return service;
}
