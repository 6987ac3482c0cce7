export const registryRoutes = <></>;

export const registryTab = <></>;
