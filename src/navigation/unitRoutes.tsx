export const unitRoutes = <></>;

export const unitTab = <></>;
