import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PinnedFontScale, useIsLargeText, WindowMetricsProvider } from '../src/components/ui/fontScale';
import { Text } from '../src/components/ui/Text';

const setWindow = (dimensions) => Dimensions.set({ window: { ...Dimensions.get('window'), ...dimensions } });

test.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 320, fontScale: 1.15, expected: true },
  { width: 390, fontScale: 1.15, expected: false },
  { width: 390, fontScale: 1.5, expected: true },
])('useIsLargeText is $expected at width $width and font scale $fontScale', ({ expected, ...dimensions }) => {
  setWindow(dimensions);
  expect(renderHook(useIsLargeText, { wrapper: WindowMetricsProvider }).result.current).toBe(expected);
});

test('useIsLargeText follows a change of the font scale', () => {
  setWindow({ width: 390, fontScale: 1 });
  const { result } = renderHook(useIsLargeText, { wrapper: WindowMetricsProvider });

  act(() => setWindow({ fontScale: 2 }));

  expect(result.current).toBe(true);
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

describe('at 320 pt and font scale 2', () => {
  beforeEach(() => setWindow({ width: 320, fontScale: 2 }));

  function getMaxFontScale(variant, text) {
    render(<Text variant={variant}>{text}</Text>, { wrapper: WindowMetricsProvider });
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
