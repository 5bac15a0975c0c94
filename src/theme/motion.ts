export const durationsMs = { short: 150, standard: 220 } as const;
