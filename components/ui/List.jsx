import { LegendList } from '@legendapp/list/react-native';
import { use, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Boundary } from './Boundary';
import { Notice } from './Notice';
import { Column, PageContext } from './Page';
import { Unloaded } from './states';

const NO_ROWS = [];
const FIRST_ROWS = 60;
const FILL = { flex: 1, minHeight: 0 };

// In a browser the list would pass this on to an element.
const KEYBOARD = Platform.select({ native: { keyboardShouldPersistTaps: 'handled' } });

const UNREADABLE = <Notice tone="soft" icon="alert-circle-outline" text="This item can’t be shown." />;

const idOf = (item) => item.id;

const Item = ({ render, item, index }) => render(item, index);

/** A list reports its end once, and a page may add no row to it, so `live` is read on until it has grown. */
function useReadingOn(live) {
    const length = live?.data?.length;
    const lengthAtEnd = useRef(null);
    useEffect(() => {
        if (lengthAtEnd.current === length) live?.loadMore?.();
        else lengthAtEnd.current = null;
    });
    return () => {
        lengthAtEnd.current = length;
        live?.loadMore?.();
    };
}

/**
 * The scrolling body of a screen that is a list of any length: `header`, then the rows of `data` or of a `live`
 * source, or else its skeleton, problem or `empty` state. Rows have ids. `cards` sets them apart.
 */
export function List({ live, data = live?.data, header, footer, empty, renderItem, cards = false, ...props }) {
    const { masthead, bottomSpace } = use(PageContext);
    // The list works out a place for every row that it is given, so the first screenful does not wait for thousands.
    const [isShown, setShown] = useState(false);
    const holdsBack = !isShown && !props.initialScrollAtEnd && data?.length > FIRST_ROWS;
    const readOn = useReadingOn(live);
    return (
        <LegendList
            style={FILL}
            data={holdsBack ? data.slice(0, FIRST_ROWS) : (data ?? NO_ROWS)}
            onLoad={() => requestAnimationFrame(() => setShown(true))}
            extraData={renderItem}
            keyExtractor={idOf}
            recycleItems={false}
            estimatedItemSize={cards ? 150 : 62}
            {...KEYBOARD}
            onEndReached={readOn}
            renderItem={({ item, index }) => (
                <Column className={cards ? 'pb-3' : ''}>
                    <Boundary fallback={UNREADABLE}>
                        <Item render={renderItem} item={item} index={index} />
                    </Boundary>
                </Column>
            )}
            ListHeaderComponent={
                <Column className="gap-3 pb-3 pt-2">
                    {masthead}
                    {header}
                </Column>
            }
            ListFooterComponent={
                <Column>
                    {!data && <Unloaded live={live} />}
                    {data?.length === 0 && empty}
                    {footer}
                    <View style={{ height: bottomSpace }} />
                </Column>
            }
            {...props}
        />
    );
}
