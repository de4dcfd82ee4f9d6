export const useReport = () => ({ menuItem: null, sheet: null });
