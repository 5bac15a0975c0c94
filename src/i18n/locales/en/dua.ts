export const dua = {} as const;
