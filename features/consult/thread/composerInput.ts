import type { TextInput, TextInputProps } from 'react-native';

/** A phone's field grows by itself, and waits for a tap. */
export const platformProps: TextInputProps = {};

/** A phone's return key starts a new line. */
export const isSendKey: (event: { key: string }) => boolean = () => false;

/** Whether the user goes on typing after Send. A keyboard that was put away stays away. */
export const keepsTyping = (input: TextInput | null) => input?.isFocused() ?? false;
