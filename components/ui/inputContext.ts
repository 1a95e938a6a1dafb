import { createContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** The text input that fields use here. A sheet needs its own to stay above a phone's keyboard. */
export const InputContext = createContext<{ Input: InputComponent }>({ Input: TextInput });
