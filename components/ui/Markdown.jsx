import { deferred } from './deferred';
import { Text } from './Text';

const PlainText = ({ text }) => <Text>{text}</Text>;

/** Someone's markdown `text`. It shows as typed until the parser, which is large, has arrived. */
export const Markdown = deferred(() => import('./RichText'), 'RichText', PlainText);
