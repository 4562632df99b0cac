export const orderItemDescribers = {};

export const orderRowDescribers = {};
