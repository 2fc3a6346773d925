export const ask = {};

export const askErrors = {};
