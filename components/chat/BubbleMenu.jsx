import { useState } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { excerpt } from '../../functions/domain/words';
import { useReport } from '../reports/useReport';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/Menu';
import { copyText } from '../ui/toast';

const IN_BROWSER = Platform.OS === 'web';
const NAMED_BY = 40;

/**
 * What can be done with a bubble: copy it, report the document at `path`, or one of `items`. A long press opens the
 * menu. So does a tap on a phone, and in a browser, where a click selects text, a button that shows on hover and focus.
 * A photo takes those presses itself, so without text the button always shows.
 */
export function BubbleMenu({ remark, isMine, title, path, items = [], className, children }) {
    const [isOpen, setOpen] = useState(false);
    const report = useReport({ path, authorId: remark.authorId });
    const open = () => setOpen(true);
    const copy = { icon: 'copy-outline', title: 'Copy text', onPress: () => copyText(remark.body, title) };
    return (
        <View
            className={`flex-1 items-center ${IN_BROWSER ? 'group' : ''} ${isMine ? 'flex-row-reverse' : 'flex-row'}`}
        >
            <Pressable
                onLongPress={open}
                className={`max-w-[34rem] shrink web:cursor-auto native:max-w-[86%] ${className}`}
                {...(IN_BROWSER ? { tabIndex: -1 } : { role: 'button', onPress: open })}
            >
                {children}
            </Pressable>
            {(IN_BROWSER || remark.body === '') && (
                <IconButton
                    icon="ellipsis-horizontal"
                    label={`${title} options: ${excerpt(remark.body, NAMED_BY) || 'photo'}`}
                    look="bare"
                    className={remark.body === '' ? '' : 'opacity-0 focus-visible:opacity-100 group-hover:opacity-100'}
                    onPress={open}
                />
            )}
            {isOpen && (
                <MenuSheet
                    title={title}
                    items={[remark.body !== '' && copy, report.menuItem, ...items]}
                    onClose={() => setOpen(false)}
                />
            )}
            {report.sheet}
        </View>
    );
}
