export const quoteScan = {};

export const quoteScanErrors = {};
