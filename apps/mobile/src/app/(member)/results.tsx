import { createLazyScreen } from '../../features/shell/lazy-screen';
import { gateScreen } from '../../features/shell/require-permission';
import { canOverseeAtom } from '../../features/shell/visibility';

const ResultsScreen = createLazyScreen('ResultsScreen', () => import('../../features/results/ResultsScreen'));

export default gateScreen(canOverseeAtom, ResultsScreen);
