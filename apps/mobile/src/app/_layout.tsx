export { CrashScreen as ErrorBoundary } from '../features/monitoring/CrashScreen';
export { RootLayout as default } from '../features/shell/RootLayout';
