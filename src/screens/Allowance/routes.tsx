export type AllowanceParams = {
  Allowance: undefined;
  AllowanceSheet: { sessionId: string; weekStart: string };
};

export const allowanceRoutes = <></>;
