export { InviteScreen } from '../invites/InviteScreen';
export { MemberScreen } from './MemberScreen';
export { RosterScreen } from './RosterScreen';
