export const ApprovalsScreen = () => null;
