import { Linking, Platform, Text } from 'react-native';

/** A link inside a text that leads out of the app. */
export function WebLink({ url, ...props }) {
    const opening =
        Platform.OS === 'web'
            ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
            : { onPress: () => Linking.openURL(url) };
    return <Text role="link" {...opening} {...props} />;
}
