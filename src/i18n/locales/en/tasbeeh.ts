export const tasbeeh = {} as const;
