import { createContext, use } from 'react';

export const OpenIdContext = createContext(undefined);

/** In the list beside a detail screen at a desk, the id of the item that is open. No other list follows the address. */
export const useOpenId = () => use(OpenIdContext);
