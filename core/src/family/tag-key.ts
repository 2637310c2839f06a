/** A family's tag names are unique whatever their case or width: two names with one key are the same name. */
export const tagKey = (name: string): string => name.trim().normalize('NFKC').toLowerCase();
