export const newsRoutes = <></>;

export const newsTab = <></>;
