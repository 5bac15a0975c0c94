export const shadows = {
  card: '0 2px 8px rgba(29, 58, 51, 0.06)',
  floating: '0 8px 24px rgba(12, 23, 20, 0.18)',
} as const;
