import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '../../../theme/tokens';
import { SheetScrollView } from './SheetScrollView';

const VISIBLE_HEIGHT = 200;
const INPUT_HEIGHT = 48;

/** Opens the keyboard for an input at `inputTop`, and returns the scroll view's `scrollTo`. */
function showKeyboard(inputTop) {
  jest.clearAllMocks();
  TextInput.State.currentlyFocusedInput = () => ({
    measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 350, INPUT_HEIGHT),
  });
  render(<SheetScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VISIBLE_HEIGHT } } });
  KeyboardEvents.addListener.mock.lastCall[1]();
  return scrollView.instance.scrollTo;
}

test('an input below the visible part is scrolled into view', () => {
  expect(showKeyboard(VISIBLE_HEIGHT)).toHaveBeenCalledWith({ y: INPUT_HEIGHT + spacing.sm });
});

test('a visible input causes no scrolling', () => {
  expect(showKeyboard(0)).not.toHaveBeenCalled();
});
