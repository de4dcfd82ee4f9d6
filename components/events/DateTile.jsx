import { View } from 'react-native';
import { daysFrom, formatInstant } from '../../utils/dates';
import { Text } from '../ui/Text';

const LOOKS = { plain: ['bg-well', 'ink'], blue: ['bg-fill-blue', 'white'], glass: ['bg-black/15', 'white'] };

const DAYS_WITHOUT_MONTH = 14;

export function DateTile({ event: { startsAt, timeZone }, now, look = 'plain' }) {
    const [ground, tone] = LOOKS[look];
    return (
        <View
            className={`min-h-[62px] min-w-[54px] items-center justify-center self-start rounded-[18px] px-1.5 py-1.5 ${ground}`}
        >
            <Text variant="tag" tone={tone}>
                {formatInstant(startsAt, 'weekday', timeZone)}
            </Text>
            <Text variant="figure" tone={tone}>
                {formatInstant(startsAt, 'dayOfMonth', timeZone)}
            </Text>
            {Math.abs(daysFrom(now, startsAt)) > DAYS_WITHOUT_MONTH && (
                <Text variant="tag" tone={tone}>
                    {formatInstant(startsAt, 'shortMonth', timeZone)}
                </Text>
            )}
        </View>
    );
}
