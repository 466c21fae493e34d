export type RosterParams = { RosterImport: { sessionId: string } };

export const rosterRoutes = <></>;
