export const watchConnectivity = {};
