export const ThreadsScreen = () => null;
