import { lazy } from 'react';
import { gateScreen } from '../../features/shell/require-permission';
import { canOverseeAtom } from '../../features/shell/visibility';

const OverviewScreen = lazy(() => import('../../features/overview/OverviewScreen'));

export default gateScreen(canOverseeAtom, OverviewScreen);
