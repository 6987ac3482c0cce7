import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, type KeyboardAvoidingViewProps } from 'react-native';

type KeyboardPaddingViewProps = Omit<KeyboardAvoidingViewProps, 'behavior' | 'enabled'>;

/** Pads its bottom by the keyboard's overlap. Edge-to-edge Android does not resize the window either. */
export function KeyboardPaddingView(props: KeyboardPaddingViewProps) {
  // Android's hide event gives the window's height without the system bars as the keyboard's top
  // edge, so KeyboardAvoidingView alone would keep padding by the height of those bars.
  const [isKeyboardHidden, setIsKeyboardHidden] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsKeyboardHidden(false)),
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardHidden(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardHidden(true)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return <KeyboardAvoidingView behavior="padding" enabled={!isKeyboardHidden} {...props} />;
}
