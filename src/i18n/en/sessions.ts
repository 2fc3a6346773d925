export const sessions = {};

export const sessionsErrors = {};
