export const GroupChatButton = () => null;
