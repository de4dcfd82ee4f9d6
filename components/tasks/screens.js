export const TasksScreen = () => null;
