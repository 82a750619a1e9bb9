export const roadBook = {} as const;
