import { View } from 'react-native';
import { Touchable } from './Touchable';

/** With `href` or `onPress` the whole card is pressed. `selected` marks the one that is open beside its list. */
export function Card({ selected = false, className = '', ...props }) {
    const edge = selected ? 'border-2 border-fill-blue p-[15px]' : 'border border-line p-[16px]';
    const Box = props.href || props.onPress ? Touchable : View;
    return <Box className={`rounded-card bg-card web:!-outline-offset-2 ${edge} ${className}`} {...props} />;
}

/** A card of rows, which bring their own space above and below. */
export function RowCard({ children }) {
    return <View className="rounded-card border border-line bg-card px-4 py-1.5">{children}</View>;
}
