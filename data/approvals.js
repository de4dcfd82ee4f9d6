export const useApprovalsBadge = () => 0;
