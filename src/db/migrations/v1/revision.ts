export const revisionStatements: string[] = [];
