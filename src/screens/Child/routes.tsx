export type ChildParams = { ChildProfile: { studentId: string } };

export const childRoutes = <></>;
