import LinkifyIt from 'linkify-it';
import { isSafeLink } from '../../utils/links';
import { Text } from './Text';
import { WebLink } from './WebLink';

const linkFinder = new LinkifyIt();

/** Someone's plain `text`, exactly as typed, in which web and mail addresses can be followed. */
export function LinkedText({ text, ...props }) {
    const links = (linkFinder.match(text) ?? []).filter(({ url }) => isSafeLink(url));
    return (
        <Text {...props}>
            {text.slice(0, links[0]?.index)}
            {links.flatMap((link, place) => [
                <WebLink key={link.index} url={link.url} className="underline">
                    {link.raw}
                </WebLink>,
                text.slice(link.lastIndex, links[place + 1]?.index),
            ])}
        </Text>
    );
}
