import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among two to four `options` of `{ value, label }`, side by side. */
export function Segments({ label, options, value, onChange, disabled = false }) {
    return (
        <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-[18px] bg-well p-0.5">
            {options.map((option) => {
                const selected = option.value === value;
                return (
                    <Touchable
                        key={String(option.value)}
                        role="radio"
                        aria-checked={selected}
                        disabled={disabled}
                        onPress={() => onChange(option.value)}
                        className={`min-h-11 shrink grow basis-18 web:min-w-min items-center justify-center rounded-2xl px-2 ${selected ? 'bg-fill-blue' : ''}`}
                    >
                        <Text
                            variant="smallStrong"
                            tone={selected ? 'white' : 'soft'}
                            className="max-w-full text-center"
                        >
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}
