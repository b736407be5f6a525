import {Children} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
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

export function Text({variant = 'body', tone, weight, style, ...props}: TextProps) {
  const {colors} = useTheme();
  const look: Variant = variants[variant];
  // Devanagari needs room for its vowel signs, and tracking would break its head line.
  const devanagari = DEVANAGARI.test(Children.toArray(props.children).join(''));
  const capitals = {textTransform: 'uppercase', letterSpacing: look.size * 0.07} as const;
  return (
    <NativeText
      maxFontSizeMultiplier={look.size >= 20 ? 1.4 : 2}
      style={[
        {
          color: colors[tone ?? look.tone ?? 'ink'],
          fontFamily: fonts[weight ?? look.weight],
          fontSize: look.size,
          lineHeight: Math.round(look.size * (devanagari ? 1.55 : 1.35)),
        },
        look.capitals && !devanagari && capitals,
        style,
      ]}
      {...props}
    />
  );
}
