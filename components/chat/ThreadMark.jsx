import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/Icon';

/** The picture of a thread, from what `describeThread` says `about` it. */
export const ThreadMark = ({ about }) =>
    about.partner ? <Avatar person={about.partner} /> : <IconTile {...about.tile} />;
