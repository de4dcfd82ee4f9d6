import { chunk } from 'es-toolkit/array';
import { View } from 'react-native';
import { List } from '../ui/List';

/** A `List` whose items stand `columns` abreast. `rowClassName` spaces them. */
export function Grid({ live, columns, rowClassName, renderCell, ...list }) {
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
