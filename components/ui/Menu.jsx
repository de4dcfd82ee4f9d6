import { useState } from 'react';
import { View } from 'react-native';
import { IconTile } from './Icon';
import { IconButton } from './IconButton';
import { afterOverlay } from './Overlay';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { attempt } from './toast';

/** `items` are `{ icon, title, detail, danger }` with an `href` or an `onPress`. Falsy items are left out. */
export function MenuSheet({ title, items, onClose }) {
    function choose(onPress) {
        onClose();
        if (onPress) afterOverlay(() => attempt(onPress));
    }
    return (
        <Sheet title={title} onClose={onClose}>
            <View>
                {items.filter(Boolean).map(({ icon, danger, onPress, ...row }, index) => (
                    <Row
                        key={row.title}
                        leading={<IconTile name={icon} tone={danger ? 'bad' : 'accent'} />}
                        tone={danger ? 'bad' : 'ink'}
                        divided={index > 0}
                        chevron={false}
                        onPress={() => choose(onPress)}
                        {...row}
                    />
                ))}
            </View>
        </Sheet>
    );
}

/** The "…" button and its menu. With no items there is no button. */
export function MenuButton({ label, title = label, items, icon = 'ellipsis-horizontal', look }) {
    const [open, setOpen] = useState(false);
    if (!items.some(Boolean)) return null;
    return (
        <>
            <IconButton icon={icon} label={label} look={look} onPress={() => setOpen(true)} />
            {open && <MenuSheet title={title} items={items} onClose={() => setOpen(false)} />}
        </>
    );
}
