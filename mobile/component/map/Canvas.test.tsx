import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { Art } from '@/component/common';
import { KADIKOY, maps } from '@/testing/phone';
import { Pin } from './Canvas';

test('Android draws a marker again once its picture has loaded', () => {
  render(
    <Pin at={KADIKOY}>
      <Art name="burrito" size={26} />
    </Pin>,
  );
  const redraw = jest.spyOn(maps.Marker.prototype, 'redraw');
  screen.UNSAFE_getByType(Image).props.onDisplay?.();
  expect(redraw).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
