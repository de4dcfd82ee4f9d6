import Head from 'expo-router/head';
import { Platform } from 'react-native';

/** Names the browser's tab. On iOS `Head` would publish the title to Handoff, so phones skip it. */
export function PageTitle({ title }) {
    if (Platform.OS !== 'web') return null;
    return (
        <Head>
            <title>{`${title} · Goodturn`}</title>
        </Head>
    );
}
