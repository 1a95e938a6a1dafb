export { CountScreen } from './camera/CountScreen';
export { ResultScreen } from './result/ResultScreen';
