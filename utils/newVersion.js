/** Phones get new versions from their store. */
export const onNewVersion = () => {};
