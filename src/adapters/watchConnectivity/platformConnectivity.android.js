// There is no Wear OS app, so an Android phone has no watch to send to.
export const watchConnectivity = { async sendSnapshot() {} };
