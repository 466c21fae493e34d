/** Expo inlines the variable when it bundles, so each build is tied to one server. */
export function readApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  if (!__DEV__ && !apiUrl.startsWith('https://'))
    throw new Error('EXPO_PUBLIC_API_URL must use https in a release build');
  return apiUrl;
}
