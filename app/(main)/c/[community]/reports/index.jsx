import { deferred } from '../../../../../components/ui/deferred';

export default deferred(() => import('../../../../../components/reports/screens'), 'ReportsScreen');
