/** A convolution of map `source`, plus map `addend`. Map 0 is the picture, and layer n makes map n + 1. */
export interface Layer {
  source: number;
  inputs: number;
  outputs: number;
  size: number;
  stride: number;
  addend: number | null;
  relu: boolean;
  /** The fraction bits of the filters. */
  shift: number;
  biases: number[];
  /** What each output's filter is multiplied by. */
  steps: number[];
  /** 8-bit whole numbers in base64, by output, row, column and input. */
  filters: string;
}

/** Each quarter of a cell has a heat of its own. */
export const HEATS = ['heatTopLeft', 'heatTopRight', 'heatBottomLeft', 'heatBottomRight'] as const;

export type Output =
  (typeof HEATS)[number] | 'logW' | 'logH' | 'logSize' | 'whole' | 'half' | 'capsule' | 'heaped';

export interface Weights {
  /** What each channel of the last map means. */
  outputs: Output[];
  /** Pixels of the input to a cell of the last map. */
  stride: number;
  /** Lengths come out as logarithms of their ratio to this. */
  unitPixels: number;
  /** The fraction bits of every map. */
  fractionBits: number;
  layers: Layer[];
}
