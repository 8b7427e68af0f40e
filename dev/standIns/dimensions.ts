import { Dimensions } from 'react-native';

const PAGE_FONT_PX = 16;

/**
 * React Native for Web reports the whole browser window and a font scale of 1.
 * The app must see the phone in the page's middle, and text as large as it is shown.
 */
export function reportPhoneDimensions(): void {
  update();
  Dimensions.addEventListener('change', update);
}

function update(): void {
  const phone = document.getElementById('root');
  if (!phone) throw new Error('The page has no #root.');
  Object.assign(Dimensions.get('window'), {
    width: phone.clientWidth,
    height: phone.clientHeight,
    fontScale: parseFloat(getComputedStyle(phone).fontSize) / PAGE_FONT_PX,
  });
}
