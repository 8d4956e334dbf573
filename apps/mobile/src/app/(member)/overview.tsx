import { createLazyScreen } from '../../features/shell/lazy-screen';
import { gateScreen } from '../../features/shell/require-permission';
import { canOverseeAtom } from '../../features/shell/visibility';

const OverviewScreen = createLazyScreen('OverviewScreen', () => import('../../features/overview/OverviewScreen'));

export default gateScreen(canOverseeAtom, OverviewScreen);
