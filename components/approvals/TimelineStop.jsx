import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { bylineOf } from '../../functions/domain/directory';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TONES } from '../ui/tones';

/** One person on a request's way, with a line down to the next. */
export function TimelineStop({ userId, caption, icon, tone = 'soft', isLast, aside, children }) {
    const person = useMembership().directory.person(userId);
    return (
        <View role="listitem" className="flex-row gap-3.5">
            <View className="items-center">
                <View>
                    <Avatar person={person} />
                    {icon && (
                        <View
                            className={`absolute -bottom-2 -right-2 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-card ${TONES[tone].fill}`}
                        >
                            <Icon name={icon} tone="white" size={12} />
                        </View>
                    )}
                </View>
                {!isLast && <View className="my-1.5 w-0.5 flex-1 rounded-full bg-soft/25" />}
            </View>
            <View className={`flex-1 gap-1.5 ${isLast ? '' : 'pb-7'}`}>
                <View className="flex-row flex-wrap items-center gap-x-3">
                    <View className="min-w-32 flex-1">
                        <Text variant="strong">{bylineOf(person)}</Text>
                        <Text variant="small" tone={tone}>
                            {caption}
                        </Text>
                    </View>
                    {aside}
                </View>
                {children}
            </View>
        </View>
    );
}

export const StopNote = (props) => <Text variant="small" tone="soft" {...props} />;
