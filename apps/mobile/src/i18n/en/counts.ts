export const counts = {};

export const countErrors = {};
