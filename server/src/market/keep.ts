/**
 * A field is a view into the whole chunk that it was parsed from, and would
 * keep that chunk in memory. Joining it to something makes V8 copy it.
 */
export const keep = (field: string): string => ` ${field.trim()}`.slice(1);
