/**
 * The query parameters with which the page was opened. They are removed from the address, so that
 * a reload is a plain restart of the app.
 *
 * as=EMAIL signs in. link=URL opens a link. notification=ALERT_ID starts from a notification tap.
 * deny=camera,location refuses permissions for as long as the tab is open.
 */
export const launchParameters = new URLSearchParams(location.search);

history.replaceState(null, '', location.pathname);
