import { PermissionDeniedError, type PermissionName } from '../../src/platform/adapters';
import { launchParameters } from '../launchParameters';

const deniedAtLaunch = launchParameters.get('deny');
if (deniedAtLaunch !== null) sessionStorage.setItem('denied-permissions', deniedAtLaunch);

export function isDenied(permission: PermissionName) {
  return sessionStorage.getItem('denied-permissions')?.split(',').includes(permission) ?? false;
}

export function assertPermitted(permission: PermissionName) {
  if (isDenied(permission)) throw new PermissionDeniedError(permission);
}
