export const orders = {};

export const orderErrors = {};
