export { invitePeople, noteInvitesMailed, revokeInvite } from './invite.js';
export { joinCommunity } from './join.js';
