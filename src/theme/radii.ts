export const radii = { sm: 8, md: 16, lg: 20, xl: 24, pill: 999 } as const;
