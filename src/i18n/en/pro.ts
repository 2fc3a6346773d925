export const pro = {};

export const proErrors = {};
