export const count = {
  empty: 'No photo yet.',
};
