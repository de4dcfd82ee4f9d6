export function useSeen() {}
