export const FLOATING = { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.18)' };

export const GLOWING = { boxShadow: '0 8px 20px rgba(37, 99, 235, 0.35)' };
