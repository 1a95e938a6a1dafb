export { SyrupCalculator } from './SyrupCalculator';
export { usePrescription } from './usePrescription';
