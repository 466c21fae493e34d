export type CampMapParams = { CampMap: undefined };

export const campMapRoutes = <></>;
