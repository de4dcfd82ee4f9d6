export const useReportsBadge = () => 0;
