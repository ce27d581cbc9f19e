export const MAX_FILE_COUNT = 500;
export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Per file. More rows than this cannot fit in storage. */
export const MAX_ROW_COUNT = 20_000;
