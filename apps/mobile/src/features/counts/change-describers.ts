export const countItemDescribers = {};

export const countRowDescribers = {};
