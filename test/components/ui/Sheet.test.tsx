import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('expo-font', () => ({ isLoaded: () => true }));

function SheetWithField({ isOpen = true }) {
  return (
    <SafeAreaInsetsContext value={{ top: 20, right: 0, bottom: 0, left: 0 }}>
      <Sheet title="Tailor it to a job" isOpen={isOpen} hasUnsavedChanges onClose={jest.fn()}>
        <TextField label="Job advert" multiline />
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

function mockFocusedField({ top, height }: { top: number; height: number }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(20, top, 335, height),
  });
}

function resizeViewport(height: number) {
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => jest.clearAllMocks());

it('scrolls the focused field into view when the keyboard shrinks the sheet', () => {
  render(<SheetWithField />);
  mockFocusedField({ top: 250, height: 150 });

  resizeViewport(300);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 132, animated: false });
});

it('keeps the end of the focused field in view as it grows', () => {
  render(<SheetWithField />);
  resizeViewport(300);
  mockFocusedField({ top: 250, height: 173 });

  fireEvent(screen.UNSAFE_getByType(ScrollView), 'contentSizeChange', 375, 520);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 155, animated: false });
});

it('uses no entering animation, which would keep the empty first layout of an Android Modal', () => {
  render(<SheetWithField />);

  const animatedViews = screen.UNSAFE_getAllByType(Animated.View);

  expect(animatedViews.filter((view) => view.props.entering)).toEqual([]);
});

it('reopens on its content after it was closed during the discard question', () => {
  render(<SheetWithField />);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  screen.rerender(<SheetWithField isOpen={false} />);
  screen.rerender(<SheetWithField />);

  expect(screen.getByLabelText('Job advert')).toBeVisible();
});
