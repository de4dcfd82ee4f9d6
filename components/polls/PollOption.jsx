import { View } from 'react-native';
import { percentFor } from '../../functions/domain/polls';
import { plural } from '../../functions/domain/words';
import { Icon } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { MARKS } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** As tall without its bar as with it, so that results which arrive later move nothing. */
export function PollOption({ poll, optionId, results, checked, disabled, onPress }) {
    const role = poll.multiChoice ? 'checkbox' : 'radio';
    return (
        <Touchable
            role={role}
            aria-checked={checked}
            disabled={disabled}
            onPress={onPress}
            className={`min-h-[60px] justify-center gap-1.5 rounded-2xl border bg-page px-3.5 py-2.5 ${checked ? 'border-accent' : 'border-line'}`}
        >
            <View className="flex-row flex-wrap items-center justify-end gap-x-2">
                {(checked || !disabled) && (
                    <Icon name={MARKS[role][Number(checked)]} tone={checked ? 'accent' : 'soft'} />
                )}
                <Text variant="strong" className="shrink grow basis-24">
                    {poll.options[optionId]}
                </Text>
                {results && (
                    <View className="flex-row items-center gap-2">
                        <Text variant="small" tone="soft">
                            {plural(results.counts[optionId], 'vote')}
                        </Text>
                        <Text variant="strong" tone="accent">
                            {percentFor(optionId, results)}%
                        </Text>
                    </View>
                )}
            </View>
            {results && <Meter parts={[{ tone: 'accent', value: results.counts[optionId] }]} total={results.voters} />}
        </Touchable>
    );
}
