export const MAX_TEXT_LENGTH = 5000;

export const DAILY_FREE_LIMITS = { translations: 20, scans: 3 };
