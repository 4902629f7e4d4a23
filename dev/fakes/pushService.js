export function createFakePushService() {}
