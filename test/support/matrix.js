import assert from 'node:assert/strict';

/** Tries `attempt(person)` as each role at each threshold of a permission. It rejects or resolves false if refused. */
export async function assertThresholds(world, permission, attempt) {
    const people = { volunteer: world.vera, organizer: world.omar, admin: world.ada };
    const roles = Object.keys(people);
    const refused = (error) => (error.code === 'permission-denied' ? false : Promise.reject(error));
    for (const [index, threshold] of roles.entries()) {
        await world.permit(permission, threshold);
        const allowed = [];
        for (const role of roles) if ((await attempt(people[role]).catch(refused)) !== false) allowed.push(role);
        assert.deepEqual(allowed, roles.slice(index), `${permission} at ${threshold}`);
    }
}
