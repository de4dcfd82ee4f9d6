import { ScrollView, View } from 'react-native';
import { useOpenQuestion } from '../../context/DialogContext';
import { Button } from './Button';
import { Dialog } from './Overlay';
import { Text } from './Text';

/** Shows the question asked through `useConfirm`. */
export function ConfirmDialog() {
    const question = useOpenQuestion();
    if (!question) return null;
    const { title, consequence, action, keep = 'Go back', tone = 'bad', answer } = question;
    return (
        <Dialog label={title} width={420} onClose={() => answer(false)}>
            <ScrollView className="shrink grow-0" contentContainerClassName="gap-2 px-6 pt-6">
                <Text variant="heading" level={2}>
                    {title}
                </Text>
                <Text tone="soft">{consequence}</Text>
            </ScrollView>
            <View className="flex-row flex-wrap gap-2 p-6">
                <Button title={keep} look="outline" className="grow" onPress={() => answer(false)} />
                <Button title={action} tone={tone} className="grow" onPress={() => answer(true)} />
            </View>
        </Dialog>
    );
}
