export const boarding = {};
