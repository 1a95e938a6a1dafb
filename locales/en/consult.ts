export const consult = {
  empty: 'No consultations yet.',
};
