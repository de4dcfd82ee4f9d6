import { useState } from 'react';
import { View } from 'react-native';
import { hasMediaStore } from '../../data/photos';
import { mosaicRows } from '../../functions/domain/photos';
import { NoPhotos } from './NoPhotos';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

// Width to height of a row of one, two and three.
const ROW_SHAPES = { 1: 2, 2: 2.4, 3: 3.4 };

/** A photo by itself keeps its shape, short of filling the screen or becoming a sliver. */
const shapeOf = ({ width, height }) => Math.min(2.4, Math.max(0.9, width / height));

export function PhotoMosaic({ photos }) {
    const [openIndex, setOpenIndex] = useState(null);
    if (photos.length === 0) return null;
    if (!hasMediaStore()) return <NoPhotos />;

    const rows = mosaicRows(photos.length);
    // Many rows are all as low as the lowest, so that the mosaic fits a screen.
    const shapeOfRow = (row) => ROW_SHAPES[rows.length > 2 ? 3 : row.length];
    return (
        <View className="w-full gap-1">
            {rows.map((row) => (
                <View
                    key={row[0]}
                    className="w-full flex-row gap-1"
                    style={{ aspectRatio: photos.length === 1 ? shapeOf(photos[0]) : shapeOfRow(row) }}
                >
                    {row.map((index) => (
                        <PhotoTile
                            key={index}
                            photo={photos[index]}
                            label={`Photo ${index + 1} of ${photos.length}`}
                            onPress={() => setOpenIndex(index)}
                        />
                    ))}
                </View>
            ))}
            {photos[openIndex] && (
                <PhotoViewer
                    photos={photos}
                    index={openIndex}
                    onMove={setOpenIndex}
                    onClose={() => setOpenIndex(null)}
                />
            )}
        </View>
    );
}
