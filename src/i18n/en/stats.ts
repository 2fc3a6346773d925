export const stats = {};

export const statsErrors = {};
