/** PostgreSQL cannot store a NUL, and the other controls show as nothing. */
export const isPrintable = (text: string): boolean =>
  !/[^\P{Cc}\t\n\r]/u.test(text);
