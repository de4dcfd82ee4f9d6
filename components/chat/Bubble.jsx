import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { bylineOf } from '../../functions/domain/directory';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { WithLinks } from '../ui/Markdown';
import { Text } from '../ui/Text';
import { Unseen } from '../ui/Unseen';
import { BubbleMenu } from './BubbleMenu';

const SIDES = {
    mine: { edge: 'items-end', fill: 'rounded-br-md bg-fill-blue', ink: 'white', caption: 'pr-1' },
    theirs: { edge: 'items-start', fill: 'rounded-bl-md bg-well', ink: 'ink', caption: 'pl-[52px]' },
};

/**
 * A message or a comment: a `remark` of `{ authorId, body, sending }`, written `when`, with its children above its
 * text. Of a run by one author, the first has the byline and the last the avatar. Where it `isDirect`, its side says
 * who wrote it. The rest is for `BubbleMenu`.
 */
export function Bubble({ remark, when, opensRun = true, closesRun = true, isDirect = false, children, ...menu }) {
    const { me, directory } = useMembership();
    const author = directory.person(remark.authorId);
    const isMine = author.id === me.id;
    const side = SIDES[isMine ? 'mine' : 'theirs'];
    const isNamed = !isMine && !isDirect;
    return (
        <View className={`gap-1 ${side.edge}`}>
            {opensRun && !isNamed && <Unseen>{isMine ? 'You' : author.name}</Unseen>}
            {opensRun && (
                <Text variant="small" tone="soft" className={`max-w-full ${side.caption}`}>
                    {isNamed ? `${bylineOf(author)} · ${when}` : when}
                </Text>
            )}
            <View className="w-full flex-row items-end gap-[8px]">
                {!isMine && <View className="w-[32px]">{closesRun && <Avatar person={author} size={32} />}</View>}
                <BubbleMenu remark={remark} isMine={isMine} className={`gap-1 ${side.edge}`} {...menu}>
                    {children}
                    {remark.body !== '' && (
                        <View className={`max-w-full rounded-[20px] px-3.5 py-2.5 ${side.fill}`}>
                            <WithLinks text={remark.body} tone={side.ink} />
                        </View>
                    )}
                </BubbleMenu>
            </View>
            {remark.sending && (
                <View className={`flex-row items-center gap-1 ${side.caption}`}>
                    <Icon name="time-outline" tone="soft" size={14} />
                    <Text variant="small" tone="soft">
                        Sending
                    </Text>
                </View>
            )}
        </View>
    );
}
