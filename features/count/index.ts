export { CountScreen } from './CountScreen';
