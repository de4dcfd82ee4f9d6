import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const NewTaskScreen = deferred(() => import('../../../../../components/tasks/screens'), 'NewTaskScreen');

export default function NewTaskRoute() {
    const { group } = useLocalSearchParams();
    return <NewTaskScreen groupId={group} />;
}
