/** Thrown while rendering under `?map=crash`, to show the recovery screen. */
export class SimulatedCrashError extends Error {}
