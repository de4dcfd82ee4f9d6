import { ask } from './ask';

export const editCommunity = (input) => ask('editCommunity', input);

export const replaceJoinCode = () => ask('replaceJoinCode');

export const setPermission = (permission, minRole) => ask('setPermission', { permission, minRole });
