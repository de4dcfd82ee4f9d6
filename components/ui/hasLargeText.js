import { textScale } from './textScale';

/** Whether the person's text is too large for tables and crowded rows. */
export const hasLargeText = () => textScale() >= 1.3;
