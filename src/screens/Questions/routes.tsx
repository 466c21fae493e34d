export type QuestionsParams = { ThreadDetail: { threadId: string } };

export const questionRoutes = <></>;
