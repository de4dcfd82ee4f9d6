export { EditTaskScreen, NewTaskScreen } from './TaskEditor';
export { TaskScreen } from './TaskScreen';
export { TasksScreen } from './TasksScreen';
