import { deferred } from '../../../../../components/ui/deferred';

export default deferred(() => import('../../../../../components/structure/screens'), 'StructureScreen');
