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

describe('at 320 pt', () => {
  beforeEach(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 320 } }));

  function getMaxFontScale(variant, text) {
    render(<Text variant={variant}>{text}</Text>);
    return screen.getByText(text).props.maxFontSizeMultiplier;
  }

  test('a name scales only until its longest word fills a line', () => {
    expect(getMaxFontScale('strong', 'Ann Featherstonehaugh')).toBeCloseTo(1.57);
  });

  test('a word that is wider than a line is not scaled below 100%', () => {
    expect(getMaxFontScale('heading', 'a'.repeat(40))).toBe(1);
  });

  test.each([
    ['strong', 'Ann Lee'],
    ['strong', '東京都ビリヤード協会公認選手権大会'],
    ['body', 'Ann Featherstonehaugh'],
  ])('%s text "%s" scales to 200%%', (variant, text) => {
    expect(getMaxFontScale(variant, text)).toBe(2);
  });
});
