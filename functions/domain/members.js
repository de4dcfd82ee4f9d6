import { isAdmin, roleObjection } from './permissions.js';

export const roleChangeObjection = (actor, target, role) =>
    isAdmin(target) || role === 'admin'
        ? roleObjection(actor, 'admin', 'give or take the admin role')
        : roleObjection(actor, 'organizer', 'change roles');

export function removalObjection(actor, target) {
    if (actor.id === target.id) return null;
    return isAdmin(target)
        ? roleObjection(actor, 'admin', 'remove an admin')
        : roleObjection(actor, 'organizer', 'remove members');
}

export const lastAdminObjection = (adminIds, leavingId) =>
    adminIds.some((adminId) => adminId !== leavingId)
        ? null
        : 'A community needs at least one admin. Make someone else an admin first.';
