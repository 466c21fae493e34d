import type { ComponentType } from 'react';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface MapCanvasProps {
  camp: Coordinates;
  campName: string;
  showsUser: boolean;
  /** The map moves to show these points whenever the array's identity changes. */
  framedPoints: Coordinates[];
}

/** `blocked` means that the system no longer asks the user. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

export interface MapAdapter {
  /** Fills its parent. Absent from a build that has no maps key. */
  MapCanvas?: ComponentType<MapCanvasProps>;
  /** Never shows a prompt. */
  getLocationPermission(): Promise<LocationPermission>;
  /** Asks for permission, then reads the position once. Throws PermissionDeniedError. */
  readPosition(): Promise<Coordinates>;
}
