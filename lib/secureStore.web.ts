// Browsers have no keychain.
export { default as secureStore } from '@react-native-async-storage/async-storage';
