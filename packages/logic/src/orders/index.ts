export const orderHandlers = [];
