import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, DoubleTapShield, Field } from '.';

afterEach(() => jest.useRealTimers());

test.each([
  ['decimal', '\u200f٩٫٣٠', '9.30'],
  ['numeric', '۱۲۳۴۵۶', '123456'],
  ['tel', '\u202a+٩٠ ٥٣٢\u202c', '+90 532'],
  ['text', 'شقة ٥', 'شقة ٥'],
] as const)('a %s field reads %s as %s', (inputMode, typed, read) => {
  const onChangeText = jest.fn();
  render(<Field label="Figure" inputMode={inputMode} value="" onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText('Figure'), typed);
  expect(onChangeText).toHaveBeenCalledWith(read);
});

test('a tapped spot stays covered until the tapping has stopped', () => {
  jest.useFakeTimers();
  const touch = { nativeEvent: { pageX: 200, pageY: 700 } };
  const shield = () => screen.queryByTestId('double-tap-shield');
  render(
    <>
      <Button label="Go" onPress={jest.fn()} />
      <DoubleTapShield />
    </>,
  );

  fireEvent.press(screen.getByRole('button'), touch);
  act(() => jest.advanceTimersByTime(450));
  expect(shield()).toHaveStyle({ left: 168, top: 668, width: 64, height: 64 });
  fireEvent(shield()!, 'responderGrant', touch);
  act(() => jest.advanceTimersByTime(450));
  expect(shield()).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(200));
  expect(shield()).toBeNull();
});
