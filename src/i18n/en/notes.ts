export const notes = {};

export const notesErrors = {};
