import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { TEXT, type TextVariant, ThemeProvider } from '../../src/theme';
import { setSystemTextSize } from './support/textSize';

/** The sizes that reach the native text, which must not enlarge them again. */
function sizesOf(variant: TextVariant): number[] {
  const { style, allowFontScaling } = screen.getByText(variant).props;
  expect(allowFontScaling).toBe(false);
  const { fontSize, lineHeight, letterSpacing } = StyleSheet.flatten(style);
  return [fontSize, lineHeight, letterSpacing];
}

test("a text's size, line height and letter spacing follow the system together, up to the same cap", () => {
  const variants = Object.keys(TEXT) as TextVariant[];
  setSystemTextSize(1);
  render(
    <ThemeProvider>
      {variants.map((variant) => (
        <AppText key={variant} variant={variant}>
          {variant}
        </AppText>
      ))}
    </ThemeProvider>,
  );
  const usual = Object.fromEntries(variants.map((variant) => [variant, sizesOf(variant)]));
  const expectGrowth = (variant: TextVariant, factor: number) =>
    expect(sizesOf(variant)).toEqual(usual[variant].map((size) => size * factor));

  setSystemTextSize(2);
  expectGrowth('prose', 2);
  expectGrowth('chartFigure', 1.4);
  expectGrowth('hero', 1);
  for (const variant of variants) expectGrowth(variant, TEXT[variant].maxScale ?? 2);
});
