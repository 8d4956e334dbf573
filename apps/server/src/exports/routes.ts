export function registerExportRoutes(): void {}
