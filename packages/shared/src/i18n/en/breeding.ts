export const breeding = {};
