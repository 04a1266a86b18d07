export const meetups = {};
