/** A browser's quota, the POSIX error that Android passes on, and the wordings of iOS. */
const FULL_DISK = /QuotaExceeded|ENOSPC|no space left|out of space|enough space/i;

export const isOutOfSpace = (error: unknown) => FULL_DISK.test(String(error));
