import { deferred } from '../../../../../components/ui/deferred';

export default deferred(() => import('../../../../../components/members/screens'), 'InviteScreen');
