import Constants from 'expo-constants';
import { portsFrom } from '../addresses.mjs';

const [hostname, appPort] = (process.env.EXPO_OS === 'web' ? location.host : Constants.expoConfig.hostUri).split(':');

export const host = hostname;
export const ports = portsFrom(appPort);

export const originOf = (service) => `http://${host}:${ports[service]}`;
