import { deferred } from './deferred';
import { Text } from './Text';

const PlainText = ({ text, tone }) => <Text tone={tone}>{text}</Text>;

/** Someone's markdown `text`. It shows as typed until the parser, which is large, has arrived. */
export const Markdown = deferred(() => import('./parsers'), 'RichText', PlainText);

/** The same for `text` in which only addresses are special. */
export const WithLinks = deferred(() => import('./parsers'), 'LinkedText', PlainText);
