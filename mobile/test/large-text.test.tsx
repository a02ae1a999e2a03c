import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PinnedFontScale, useIsLargeText } from '../src/components/ui/fontScale';
import { Text } from '../src/components/ui/Text';

test.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 320, fontScale: 1.15, expected: true },
  { width: 390, fontScale: 1.15, expected: false },
  { width: 390, fontScale: 1.5, expected: true },
])('useIsLargeText is $expected at width $width and font scale $fontScale', ({ expected, ...dimensions }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...dimensions } });
  expect(renderHook(useIsLargeText).result.current).toBe(expected);
});

test('body text scales to 200%', () => {
  render(<Text>Body</Text>);
  expect(screen.getByText('Body')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('PinnedFontScale applies the lower of its limit and the limit of the variant', () => {
  render(
    <PinnedFontScale>
      <Text>Body</Text>
      <Text variant="title">Title</Text>
    </PinnedFontScale>,
  );
  expect(screen.getByText('Body')).toHaveProp('maxFontSizeMultiplier', 1.4);
  expect(screen.getByText('Title')).toHaveProp('maxFontSizeMultiplier', 1.25);
});
