export const FONT_FAMILIES = {
  regular: 'PublicSans-Regular',
  semiBold: 'PublicSans-SemiBold',
  bold: 'PublicSans-Bold',
};

const { regular, semiBold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: bold, fontSize: 24, lineHeight: 31 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 27 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: semiBold, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
};
