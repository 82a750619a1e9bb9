export const drives = {} as const;
