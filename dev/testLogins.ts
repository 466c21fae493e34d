import { storeLogin } from '../src/context/login';
import type { SecretStore } from '../src/platform/adapters';
import { launchParameters } from './launchParameters';

export const DEMO_LOGINS = [
  { email: 'parent@example.com', label: 'Parent of two' },
  { email: 'new-parent@example.com', label: 'New parent' },
  { email: 'alumni-parent@example.com', label: 'Parent, ended session' },
  { email: 'korean-teacher@example.com', label: 'Korean teacher' },
  { email: 'foreign-teacher@example.com', label: 'Foreign teacher' },
  { email: 'admin@example.com', label: 'Office admin' },
];

export async function signInFromUrl(apiUrl: string, secrets: SecretStore) {
  const email = launchParameters.get('as');
  if (!email) return;
  const response = await fetch(`${apiUrl}/dev/sign-in`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email }),
  });
  if (response.ok) await storeLogin(secrets, await response.json());
}
