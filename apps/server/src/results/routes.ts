export function registerResultRoutes(): void {}
