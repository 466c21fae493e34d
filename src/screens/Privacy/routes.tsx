export type PrivacyParams = { Privacy: undefined };

export const privacyRoutes = <></>;
