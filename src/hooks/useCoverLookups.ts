export function useCoverLookups(): void {}
