export const reads = {};

export const readsErrors = {};
