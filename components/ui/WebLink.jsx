import { Linking, Platform, Text } from 'react-native';
import { toast } from './toast';

/** A link inside a text that leads out of the app. */
export function WebLink({ url, ...props }) {
    const opening =
        Platform.OS === 'web'
            ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
            : {
                  onPress: () =>
                      Linking.openURL(url).catch(() => toast.problem('No app on this phone opens that link.')),
              };
    return <Text role="link" {...opening} {...props} />;
}
