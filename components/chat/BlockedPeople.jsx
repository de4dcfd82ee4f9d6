export const BlockedPeople = () => null;
