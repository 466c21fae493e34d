import type { MapAdapter, MapCanvasProps } from '../../src/platform/map';
import { CoastDrawing, RegionDrawing } from './mapDrawings';
import { assertPermitted, isDenied } from './permissions';
import { PREVIEW_POSITION } from './previewPosition';

let hasAskedForLocation = false;

function DrawnMapCanvas({ camp, campName, showsUser, framedPoints }: MapCanvasProps) {
  return framedPoints.length > 1 ? (
    <RegionDrawing
      camp={camp}
      campName={campName}
      user={showsUser ? PREVIEW_POSITION : undefined}
    />
  ) : (
    <CoastDrawing campName={campName} />
  );
}

export const browserMap: MapAdapter = {
  MapCanvas: DrawnMapCanvas,

  async getLocationPermission() {
    if (!hasAskedForLocation) return 'requestable';
    return isDenied('location') ? 'blocked' : 'granted';
  },

  async readPosition() {
    hasAskedForLocation = true;
    assertPermitted('location');
    return PREVIEW_POSITION;
  },
};
