export { OpenLinkScreen as default } from '../features/notifications/OpenLinkScreen';
