const squash = (value: string) => value.toLowerCase().replace(/[\s-]/g, '');

/** What a record is searched by. The `search_key` columns hold the same. */
export const searchKey = (...fields: string[]) => fields.map(squash).join(' ');

/** A record matches when its key holds every one of these words, in any order. */
export const searchWords = (query: string) => query.split(/\s+/).map(squash).filter(Boolean);
