import { useRef, useState } from 'react';
import { View } from 'react-native';
import { addingLink, togglingMark, togglingPrefix } from '../../utils/markdownEdits';
import { TextButton } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';
import { Markdown } from './Markdown';
import { Text } from './Text';
import { Counter, TextBox } from './TextField';
import { Touchable } from './Touchable';

const FORMATS = [
    { label: 'Bold', letter: 'B', edit: togglingMark('**', 'bold') },
    { label: 'Italic', letter: 'I', slanted: true, edit: togglingMark('_', 'italic') },
    { label: 'Heading', letter: 'H', edit: togglingPrefix('## ') },
    { label: 'List', icon: 'list', edit: togglingPrefix('- ') },
    { label: 'Link', icon: 'link', edit: addingLink },
];

function FormatButton({ format: { label, letter, slanted, icon }, onPress }) {
    return (
        <Touchable
            label={label}
            onPress={onPress}
            className="min-h-[44px] min-w-[44px] items-center justify-center rounded-xl"
        >
            {icon ? (
                <Icon name={icon} tone="soft" />
            ) : (
                <Text aria-hidden variant="heading" tone="soft" className={slanted ? 'italic' : ''}>
                    {letter}
                </Text>
            )}
        </Touchable>
    );
}

function Preview({ text }) {
    return (
        <View className="min-h-28 rounded-2xl border border-dashed border-line px-4 py-3">
            {text.trim() ? <Markdown text={text} /> : <Text tone="soft">Nothing to preview yet.</Text>}
        </View>
    );
}

/** A `TextField` for text that is shown with `Markdown`. */
export function MarkdownField({ hint, limit, lines = 4, ...box }) {
    const [previewing, setPreviewing] = useState(false);
    // The selection is ours only from a button's press to the next change: holding it longer fights the keyboard.
    const [placed, setPlaced] = useState();
    const selection = useRef(null);
    const input = useRef(null);

    function follow({ nativeEvent }) {
        selection.current = nativeEvent.selection;
        setPlaced(undefined);
    }

    function type(text) {
        setPlaced(undefined);
        box.onChange(text);
    }

    function apply({ edit }) {
        const { length } = box.value;
        const edited = edit(
            box.value,
            selection.current?.end <= length ? selection.current : { start: length, end: length },
        );
        input.current.focus();
        selection.current = edited.selection;
        setPlaced(edited.selection);
        box.onChange(edited.text);
    }

    return (
        <Field
            label={box.label}
            error={box.error}
            hint={hint}
            note={<Counter length={box.value.length} limit={limit} />}
        >
            {previewing ? (
                <Preview text={box.value} />
            ) : (
                <TextBox
                    {...box}
                    ref={input}
                    lines={lines}
                    selection={placed}
                    onSelectionChange={follow}
                    onChange={type}
                />
            )}
            <View className="flex-row flex-wrap items-center rounded-2xl bg-well px-1">
                {!previewing &&
                    FORMATS.map((format) => (
                        <FormatButton key={format.label} format={format} onPress={() => apply(format)} />
                    ))}
                <TextButton
                    title={previewing ? 'Keep writing' : 'Preview'}
                    className="ml-auto px-3"
                    onPress={() => setPreviewing(!previewing)}
                />
            </View>
        </Field>
    );
}
