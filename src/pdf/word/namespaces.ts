/* eslint-disable no-restricted-syntax -- XML names things with addresses, which nothing fetches. */
export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const DUBLIN_CORE = 'http://purl.org/dc';
export const WORD_SETTINGS = 'http://schemas.microsoft.com/office/word';
