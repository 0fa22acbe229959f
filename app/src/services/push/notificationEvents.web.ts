export { onNotificationOpened } from './tray.web';
