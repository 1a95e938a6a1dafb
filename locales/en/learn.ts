export const learn = {
  empty: 'No lectures yet.',
};
