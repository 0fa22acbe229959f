import { AppRegistry } from 'react-native';
import { reportFault } from '../platform/faults';
import { startEngine } from '../platform/engine';

/** What Android's ConnectionService runs. The service ends the task, so it never resolves. */
export function registerBackgroundWork(): void {
  AppRegistry.registerHeadlessTask('BackgroundConnection', () => () => {
    startEngine().catch(reportFault);
    return new Promise(() => undefined);
  });
}
