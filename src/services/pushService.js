export function createPushService() {}
