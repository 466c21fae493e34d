import { DEMO_LOGINS } from './testLogins';

// In a wide window the body becomes a phone-sized frame. Its transform also confines the sheets.
const PAGE_STYLE = `
  html, body, #root { height: 100%; margin: 0; }
  body { overflow: hidden; word-break: keep-all; }
  #root { display: flex; }
  input:focus, textarea:focus { outline: none; }
  textarea { field-sizing: content; }
  div:has(> input[role='switch']) { transform: scale(1.25); transform-origin: right; }
  div:has(+ input[role='switch']) { background-color: #fff !important; }
  * { scrollbar-width: none; }
  #demo-logins { display: none; }
  @media (min-width: 900px) {
    html { background: #dde1e8; overflow: hidden; }
    body { width: 390px; max-height: 844px; margin: 0 auto; transform: translateZ(0); }
    #demo-logins { display: grid; gap: 12px; position: fixed; top: 24px; left: 24px; font: 15px system-ui; }
    #demo-logins a { color: #12305a; }
  }`;

export function applyPageStyle() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLE }));
}

/** Each link opens its own window, and each window has its own login. */
export function showDemoLogins(apiUrl: string) {
  const links = [
    ...DEMO_LOGINS.map(({ email, label }) => ({ href: `?as=${email}`, textContent: label })),
    { href: `${apiUrl}/dev/mailbox`, textContent: 'Mailbox' },
  ];
  const panel = Object.assign(document.createElement('nav'), { id: 'demo-logins' });
  panel.append(
    ...links.map((link) => Object.assign(document.createElement('a'), link, { target: '_blank' }))
  );
  document.documentElement.append(panel);
}
