// Both need linkify-it. What two deferred files share joins the first download, so they load through this one.
export { LinkedText } from './LinkedText';
export { RichText } from './RichText';
