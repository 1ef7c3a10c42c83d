import { Keyboard } from 'react-native';

/** Props of a list under the search field: taps act at once, and dragging hides the keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
};
