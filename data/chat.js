export const useChatBadge = () => 0;
