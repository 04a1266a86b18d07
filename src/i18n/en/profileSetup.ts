export const profileSetup = {
  title: 'Say hello',
  subtitle: 'This is how neighbors will see you.',
  displayName: 'Display name',
  nameLength: 'Use {{min}} to {{max}} characters.',
  addPhoto: 'Add a profile photo',
  changePhoto: 'Change profile photo',
  areaRequired: "Choose your area so we can show what's nearby.",
  submit: 'Start exploring',
};
