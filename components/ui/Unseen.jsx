import { Text } from 'react-native';

/** Words for screen readers only. Unlike a label, they add to a control's visible text and don't replace it. */
export function Unseen({ children }) {
    return <Text className="absolute h-px w-px overflow-hidden opacity-0">{children}</Text>;
}
