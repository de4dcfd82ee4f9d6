import { deferred } from '../../components/ui/deferred';

// Outside the account's gate, which would ask for a name again as soon as the profile is gone.
export default deferred(() => import('../../components/profile/screens'), 'DeleteAccountScreen');
