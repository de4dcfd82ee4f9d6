import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** A small number between `min` and `max`, stepped with two buttons. */
export function Stepper({ label, detail, value, onChange, min = 0, max }) {
    const controls = (
        <View className="flex-row items-center">
            <IconButton
                icon="remove"
                label={`${label}: one fewer`}
                disabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <Text variant="heading" aria-live="polite" className="min-w-11 text-center">
                {value}
            </Text>
            <IconButton
                icon="add"
                label={`${label}: one more`}
                disabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </View>
    );
    return <Row title={label} detail={detail} divided={false} aside={controls} />;
}
