import { lazy } from 'react';
import { gateScreen } from '../../features/shell/require-permission';
import { canOverseeAtom } from '../../features/shell/visibility';

const ResultsScreen = lazy(() => import('../../features/results/ResultsScreen'));

export default gateScreen(canOverseeAtom, ResultsScreen);
