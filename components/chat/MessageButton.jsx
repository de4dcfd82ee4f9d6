export const MessageButton = () => null;
