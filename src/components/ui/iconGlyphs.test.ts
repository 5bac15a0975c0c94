import fontGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import iconGlyphs from './iconGlyphs.json';

test('each icon has the code point that the font package gives it', () => {
  const expected = Object.fromEntries(
    Object.keys(iconGlyphs).map(name => [name, fontGlyphs[name]]),
  );

  expect(iconGlyphs).toEqual(expected);
});
