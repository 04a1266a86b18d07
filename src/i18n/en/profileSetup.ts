export const profileSetup = {};
