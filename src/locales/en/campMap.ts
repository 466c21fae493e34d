import type { campMap as korean } from '../ko/campMap';
import type { Translation } from '../translation';

export const campMap: Translation<typeof korean> = {
  showCamp: 'Show the camp',
  myLocation: 'My location',
  distance: '{{distance}} km from you',
  positionFailed: 'Could not find your location. Check that location services are on.',
  noMap: 'The map is not available. Please use the address and number below.',
  noAddress: 'The address has not been added yet',
  emergencyPhone: 'Emergency number',
  noPhone: 'Not added yet',
  call: 'Call',
  callLabel: 'Call {{phone}}',
  callFailed: 'This device cannot make calls.',
};
