import { deferred } from '../../../../../components/ui/deferred';

export default deferred(() => import('../../../../../components/groups/screens'), 'GroupsScreen');
