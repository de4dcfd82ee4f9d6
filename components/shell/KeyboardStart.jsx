/** A phone moves its own focus along with the screens. */
export const KeyboardStart = () => null;
