import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../data/network';
import { useFileUrl } from '../../data/photos';

/** A kept or stored picture that fills its parent. While it cannot be loaded, `fallback` shows. */
export function Picture({ storageKey, label = '', fit = 'cover', fallback = null }) {
    const uri = useFileUrl(storageKey);
    // A change of connection is a new attempt.
    const attempt = `${uri} ${useOnline()}`;
    const [failedAttempt, setFailedAttempt] = useState(null);
    if (uri === undefined) return null;
    if (uri === null || failedAttempt === attempt) return fallback;
    return (
        <Image
            source={{ uri, cacheKey: storageKey }}
            accessibilityLabel={label}
            accessible={Boolean(label)}
            contentFit={fit}
            draggable={false}
            style={StyleSheet.absoluteFill}
            onLoad={() => setFailedAttempt(null)}
            onError={() => setFailedAttempt(attempt)}
        />
    );
}
