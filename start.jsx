import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import './app/globals.css';
import { startSession } from './data/account';
import { connect } from './data/connection';
import { implementing } from './services/implementing';
import { MediaStore } from './services/MediaStore';
import { PushService } from './services/PushService';

const routes = require.context('./app', true, /\.jsx?$/);

function Goodturn() {
    return (
        <Head.Provider>
            <ExpoRoot context={routes} />
        </Head.Provider>
    );
}

/** Runs the app on the services that an entry hands in; data/connection.js lists them. */
export function start({ pushService, mediaStore, ...services }) {
    connect({
        ...services,
        pushService: implementing(PushService, pushService),
        mediaStore: implementing(MediaStore, mediaStore),
    });
    startSession();
    registerRootComponent(Goodturn);
}
