// The counter's inner loops, in AssemblyScript. `npm run build:kernel` compiles them into the function.
//
// A map holds 16-bit fixed-point values by row, column and channel, inside a border of zeros one cell wide.
// Whole numbers are used because one SIMD instruction multiplies eight of them, against four floats.
//
// Filters come in groups of eight: eight 32-bit biases, then the eight filters' weights for each pair of inputs.

export { convolveRow } from './convolution.as';
export { reliefRow, resampleRow } from './input.as';
export { convolveTwoRows, transformFilters } from './winograd.as';
