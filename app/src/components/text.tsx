import {Children, memo} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {fonts, useTheme, type ColorName} from '../theme';

interface Variant {
  size: number;
  weight: keyof typeof fonts;
  tone?: ColorName;
  capitals?: boolean;
}

const variants = {
  display: {size: 32, weight: 'extrabold'},
  title: {size: 22, weight: 'extrabold'},
  heading: {size: 20, weight: 'extrabold'},
  header: {size: 20, weight: 'extrabold', capitals: true},
  strong: {size: 16, weight: 'bold'},
  body: {size: 16, weight: 'medium'},
  caption: {size: 14, weight: 'medium', tone: 'muted'},
  small: {size: 12, weight: 'bold', tone: 'muted'},
  label: {size: 12, weight: 'extrabold', tone: 'muted', capitals: true},
} satisfies Record<string, Variant>;

const DEVANAGARI = /[\u0900-\u097f]/;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: ColorName;
  weight?: keyof typeof fonts;
}

const styles = new Map<string, TextStyle>();

/** One object for each look. A style that has been seen before costs far less to draw. */
function styleOf(variant: keyof typeof variants, color: string, font: string, devanagari: boolean) {
  const key = `${variant} ${color} ${font} ${devanagari}`;
  const known = styles.get(key);
  if (known) return known;
  const {size, capitals}: Variant = variants[variant];
  const {text} = StyleSheet.create({
    text: {
      color,
      fontFamily: font,
      fontSize: size,
      // Devanagari needs room for its vowel signs, and tracking would break its head line.
      lineHeight: Math.round(size * (devanagari ? 1.55 : 1.35)),
      ...(capitals && !devanagari && {textTransform: 'uppercase', letterSpacing: size * 0.07}),
    },
  });
  styles.set(key, text);
  return text;
}

export const Text = memo(({variant = 'body', tone, weight, style, ...props}: TextProps) => {
  const {colors} = useTheme();
  const look: Variant = variants[variant];
  const color = colors[tone ?? look.tone ?? 'ink'];
  const devanagari = DEVANAGARI.test(Children.toArray(props.children).join(''));
  return (
    <NativeText
      maxFontSizeMultiplier={look.size >= 20 ? 1.4 : 2}
      style={[styleOf(variant, color, fonts[weight ?? look.weight], devanagari), style]}
      {...props}
    />
  );
});
