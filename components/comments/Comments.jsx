export const Comments = () => null;
