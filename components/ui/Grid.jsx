import { chunk } from 'es-toolkit/array';
import { useWindowDimensions, View } from 'react-native';
import { List } from './List';

/** A `List` with as many items abreast as get `cellWidth` each, up to `mostColumns`. `rowClassName` spaces them. */
export function Grid({ live, cellWidth, mostColumns, rowClassName, renderCell, ...list }) {
    const columns = Math.min(mostColumns, Math.floor(useWindowDimensions().width / cellWidth)) || 1;
    const rows = live.data && chunk(live.data, columns).map((items, row) => ({ id: String(row), items }));
    const renderRow = ({ items }, row) => (
        <View className={`flex-row ${rowClassName}`}>
            {Array.from({ length: columns }, (_, column) => (
                <View key={items[column]?.id ?? column} className="flex-1">
                    {items[column] && renderCell(items[column], row * columns + column)}
                </View>
            ))}
        </View>
    );
    return <List live={live} data={rows} renderItem={renderRow} {...list} />;
}
