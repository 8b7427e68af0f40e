import { Dimensions } from 'react-native';

const PAGE_FONT_PX = 16;

/** React Native for Web always gives a font scale of 1, even where the browser enlarges text. */
export function reportFontScale(): void {
  function update(): void {
    const shownPx = parseFloat(getComputedStyle(document.body).fontSize);
    Dimensions.get('window').fontScale = shownPx / PAGE_FONT_PX;
  }
  update();
  Dimensions.addEventListener('change', update);
}
