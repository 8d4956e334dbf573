export function registerScheduleRoutes(): void {}
