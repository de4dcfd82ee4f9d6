import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { Refusal } from '../../functions/domain/refusal';

let latest = { until: 0 };

/** Shows the latest toast for the time that it has left. */
export function resumeToast() {
    const visibilityTime = latest.until - Date.now();
    if (visibilityTime > 0) Toast.show({ type: latest.type, text1: latest.text, visibilityTime });
}

function show(type, text, duration) {
    latest = { type, text, until: Date.now() + duration };
    resumeToast();
    AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
    done: (text) => show('success', text, 3000),
    problem: (text) => show('error', text, 7000),
};

/** Runs what a person asked for, and tells them if it fails. */
export async function attempt(work) {
    try {
        await work();
    } catch (error) {
        if (error instanceof Refusal) return toast.problem(error.message);
        console.error(error);
        toast.problem('Something went wrong. Try again.');
    }
}

export async function copyText(text, thing) {
    await setStringAsync(text);
    toast.done(`${thing} copied`);
}
