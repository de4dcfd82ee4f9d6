import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../../components/ui/deferred';

const TaskScreen = deferred(() => import('../../../../../../components/tasks/screens'), 'TaskScreen');

export default function TaskRoute() {
    const { task } = useLocalSearchParams();
    return <TaskScreen key={task} taskId={task} />;
}
