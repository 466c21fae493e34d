export type NoticesParams = { NoticeList: undefined; NoticeDetail: { noticeId: string } };

export const noticeRoutes = <></>;
