export const progress = {};

export const progressErrors = {};
