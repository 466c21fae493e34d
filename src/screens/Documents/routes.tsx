export type DocumentsParams = { DocumentList: { documentId?: string } | undefined };

export const documentRoutes = <></>;
