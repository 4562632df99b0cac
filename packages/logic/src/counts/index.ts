export const countHandlers = [];
