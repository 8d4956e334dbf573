/** A device has no way out of a screen that bypasses the navigator, so only the web twin does anything. */
export const useBrowserLeaveGuard: (isActive: boolean, question: string) => void = () => undefined;
