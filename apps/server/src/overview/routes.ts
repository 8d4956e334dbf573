export function registerOverviewRoutes(): void {}
