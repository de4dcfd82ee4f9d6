export const GroupTasks = () => null;
