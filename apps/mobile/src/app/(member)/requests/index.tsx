export { AllRequestsScreen as default } from '../../../features/requests/list/AllRequestsScreen';
