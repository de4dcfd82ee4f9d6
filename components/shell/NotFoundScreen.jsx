import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { WelcomeScreen } from './WelcomeScreen';

export function NotFoundScreen() {
    return (
        <WelcomeScreen title="Page not found" eyebrow="Page not found" headline="Wrong turn">
            <Text tone="soft">There is nothing at this address. The link may be cut short.</Text>
            <Button title="Go home" href="/" />
        </WelcomeScreen>
    );
}
