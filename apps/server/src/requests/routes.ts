export function registerRequestRoutes(): void {}
