export const liveView = {};
