export type OfficeParams = { OfficeStudent: { studentId: string } };

export const officeRoutes = <></>;
