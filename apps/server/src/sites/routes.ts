export function registerSiteRoutes(): void {}
