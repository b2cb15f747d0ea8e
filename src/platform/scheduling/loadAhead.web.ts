// A browser loads them quickly enough on first use.
export {};
