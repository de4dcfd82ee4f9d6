import { PixelRatio } from 'react-native';

/** How many times larger than usual the person has set their text. */
export const textScale = () => PixelRatio.getFontScale();
