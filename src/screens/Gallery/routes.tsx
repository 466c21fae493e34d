export type GalleryParams = { Gallery: { batchId?: string; isChildOnly?: boolean } | undefined };

export const galleryRoutes = <></>;
