import { finishHrefFor } from '../utils/links';

/** A mailed sign-in link reaches the phone app wrapped in a link to the auth domain. */
export const redirectSystemPath = ({ path }) => finishHrefFor(path) ?? path;
