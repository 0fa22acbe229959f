import { Signal, type Observable } from '@bulkhead/client/observable';
import { AppState } from 'react-native';

// iOS is `inactive` under its own prompts, Face ID included, which is not leaving the app.
const showing = new Signal(AppState.currentState !== 'background');
AppState.addEventListener('change', (state) => showing.set(state !== 'background'));

/** Whether the app, or its browser tab, is on screen. */
export const inForeground: Observable<boolean> = showing;
