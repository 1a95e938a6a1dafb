/** The mark, two capsules that form an equals sign, as SVG paths in a 100 × 100 box. */
export const logoPaths = {
  strong: 'M50 27H30a9.5 9.5 0 0 0 0 19h20zM50 54h20a9.5 9.5 0 0 1 0 19H50z',
  soft: 'M50 27h20a9.5 9.5 0 0 1 0 19H50zM50 54H30a9.5 9.5 0 0 0 0 19h20z',
};

export const logoSoftColor = '#6ee7b7';
