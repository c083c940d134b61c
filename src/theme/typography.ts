import { StyleSheet } from 'react-native';
import { fontFamily, textSize } from './tokens';

export const typography = StyleSheet.create({
  hero: {
    fontFamily: fontFamily.extraBold,
    fontSize: textSize.hero,
    lineHeight: 64,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fontFamily.extraBold, fontSize: textSize.title, lineHeight: 38, letterSpacing: -0.8 },
  subtitle: { fontFamily: fontFamily.bold, fontSize: textSize.number, lineHeight: 28, letterSpacing: -0.4 },
  number: {
    fontFamily: fontFamily.extraBold,
    fontSize: textSize.number,
    lineHeight: 28,
    letterSpacing: -0.4,
    fontVariant: ['tabular-nums'],
  },
  smallNumber: {
    fontFamily: fontFamily.extraBold,
    fontSize: textSize.heading,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily: fontFamily.bold, fontSize: textSize.heading, lineHeight: 22 },
  body: { fontFamily: fontFamily.medium, fontSize: textSize.body, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamily.bold, fontSize: textSize.body, lineHeight: 21 },
  caption: { fontFamily: fontFamily.medium, fontSize: textSize.caption, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.bold, fontSize: textSize.caption, lineHeight: 18 },
  label: {
    fontFamily: fontFamily.bold,
    fontSize: textSize.label,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;
