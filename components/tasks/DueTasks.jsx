export const DueTasks = () => null;
