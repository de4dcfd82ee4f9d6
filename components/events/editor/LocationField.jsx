import { uniqBy } from 'es-toolkit/array';
import { View } from 'react-native';
import { usePastEvents, useUpcomingEvents } from '../../../data/events';
import { LIMITS } from '../../../functions/domain/limits';
import { fold, search } from '../../../functions/domain/words';
import { Chips } from '../../ui/Chips';
import { TextField } from '../../ui/TextField';

const OFFERED = 4;

export function LocationField({ now, ...field }) {
    const { data: upcoming = [] } = useUpcomingEvents(now);
    const { data: past = [] } = usePastEvents(now, 'mine');
    const recent = [...upcoming, ...past].sort((a, b) => b.createdAt - a.createdAt).map((event) => event.location);
    const offers = search(uniqBy(recent.filter(Boolean), fold), field.value, fold).filter(
        (location) => location !== field.value,
    );
    return (
        <View className="gap-1">
            <TextField label="Location" icon="location-outline" limit={LIMITS.location} {...field} />
            {offers.length > 0 && (
                <Chips
                    label="Recent locations"
                    options={offers.slice(0, OFFERED).map((value) => ({ value, label: value }))}
                    onChange={field.onChange}
                />
            )}
        </View>
    );
}
