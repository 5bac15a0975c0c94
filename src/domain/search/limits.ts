/** Characters of a query beyond this length are ignored. */
export const MAX_QUERY_LENGTH = 200;
