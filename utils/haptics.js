import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** The light knock that confirms an answer, a tick or a send. */
export function knock() {
    if (process.env.EXPO_OS !== 'web') impactAsync(ImpactFeedbackStyle.Light);
}
