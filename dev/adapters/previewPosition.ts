/** Central Seoul. The browser's own geolocation would contact its vendor. */
export const PREVIEW_POSITION = { latitude: 37.566535, longitude: 126.977969 };
