import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../../components/ui/deferred';

const EditTaskScreen = deferred(() => import('../../../../../../components/tasks/screens'), 'EditTaskScreen');

export default function EditTaskRoute() {
    const { task } = useLocalSearchParams();
    return <EditTaskScreen key={task} taskId={task} />;
}
