import type { ReactNode } from 'react';

import type { Coordinates } from '../../src/platform/map';
import { fonts, palette } from '../../src/theme/tokens';

const COLORS = {
  sea: '#A9D6EE',
  shallows: '#C4E6F4',
  sand: '#F6E9C8',
  land: '#F4F1EA',
  block: '#E7E3D9',
  park: '#CFE8C6',
  highway: '#FBD98B',
  landLabel: '#6B6F76',
  seaLabel: '#35688A',
};

const SHORELINE =
  'M520-200C420-90 330-20 318 60C308 130 262 160 246 226C232 286 176 310 160 372C146 430 60 480-40 660';
const HIGHWAY =
  'M400-200C300-80 236 0 220 70C204 140 150 170 132 236C116 296 70 330 40 400S-60 540-140 660';
const STREETS = [
  'M-200 30L222 66L312 84',
  'M-200 100L60 132L184 152L268 176',
  'M-200 204L30 216L132 236L226 268',
  'M-200 290L96 308L170 336',
  'M110-200L84 40L60 132L30 216L-10 420',
  'M170-200L150 60L128 142',
  'M272 76L232 166L196 258L150 328',
];
/** x, y, width and height. */
const BUILDINGS = [
  [96, 66, 30, 20],
  [90, 94, 24, 26],
  [160, 84, 30, 22],
  [156, 114, 22, 20],
  [74, 156, 36, 22],
  [66, 186, 22, 20],
  [98, 188, 24, 18],
  [228, 92, 22, 28],
  [270, 104, 20, 30],
  [146, 262, 28, 20],
  [132, 288, 22, 18],
  [176, 14, 30, 28],
  [108, 10, 28, 26],
  [2, 146, 34, 22],
  [-6, 178, 30, 20],
  [84, 342, 34, 24],
  [70, 376, 40, 22],
  [260, 30, 30, 24],
] as const;

/** Rough outlines, as "longitude,latitude" pairs. */
const LANDMASSES = [
  '80,60 142,60 140,48 135,43.5 131.5,43 129.7,41.5 129.6,40.7 127.5,39.6 128.6,38.2 129.4,36.9 129.4,35.5 128.5,34.9 126.4,34.4 126.7,36 126.2,36.8 126.6,37.6 124.8,38 125.4,39.4 124,39.9 121.3,38.8 122,40.6 120.9,40.7 119,39.2 117.7,39 118.9,37.3 120.7,37.8 122.5,37.2 120.4,36 119.3,34.9 120.8,32.7 121.9,31.2 120.9,30.4 122,29.7 120.4,27 119.3,25.4 116.6,23.1 113.8,22.3 110.6,21.3 110.2,20.3 109.6,21.5 107,20.9 105.7,18.9 108.7,15.4 109.3,11.8 105,8.7 104.8,10.3 100.5,13.5 99,9 80,9',
  '130.9,34.2 132.8,35.5 135.8,35.6 136.9,37.2 138.6,37.5 140,39.6 140.2,41.2 141.5,41.3 141.9,39.2 140.9,37.9 140.6,35.3 138.7,34.7 136.9,34.5 135.8,33.5 135.1,34.6',
  '129.7,33.3 130.9,33.9 131.9,32.9 131.2,31.3 130.2,31.3 130.4,32.7',
  '132.3,33.4 133.8,34.1 134.7,33.9 134.1,33.3 132.9,32.8',
  '126.2,33.3 126.6,33.55 126.95,33.45 126.6,33.2',
  '121.5,25.2 121.9,24.8 121.3,22.9 120.8,22 120.1,23.2',
  '108.7,19.2 109.6,19.9 110.9,19.8 110.3,18.6 109.4,18.2 108.7,18.5',
  '120.7,18.5 122.2,18.4 122.4,17 121.5,15.6 121.8,14.2 123.7,13.9 124.1,12.7 122.6,13.7 120.7,13.7 120.8,14.6 120,15 119.9,16.2 120.4,16.2',
  '120.5,13.3 121.5,13 121.2,12.2',
  '117.3,8.4 119.4,11.2 119.6,10.4',
  '122,11.8 123.1,11.4 122,10.5',
  '123,10.8 123.5,10.8 123.1,9.1 122.5,9.7',
  '124,11.2 124.05,10.3 123.4,9.5',
  '124.4,12.5 125.3,12.4 125.7,11.1 125,11.1 125.1,10.1 124.4,11.4 124.9,11.7',
  '122,7 123.4,8.6 124.3,8.3 125.5,9 125.5,9.7 126.3,9 126.5,7.2 125.4,5.7 124.2,6.3 123.9,7.7',
  '109,1.5 113,3.2 116.8,6.9 119.2,5.2 117.5,3.8 118,-4 110,-3',
];

/** Maps degrees to the drawing, so that Seoul and Cebu are both in view. */
function projectPoint({ latitude, longitude }: Coordinates) {
  return { x: 175 + (longitude - 125) * 9.6, y: 210 - (latitude - 23.5) * 10.2 };
}

function projectOutline(outline: string) {
  return outline.replace(/([\d.-]+),([\d.-]+)/g, (_pair, longitude: string, latitude: string) => {
    const { x, y } = projectPoint({ latitude: Number(latitude), longitude: Number(longitude) });
    return `${x},${y}`;
  });
}

function Drawing({ label, children }: { label: string; children: ReactNode }) {
  return (
    <svg
      role="img"
      aria-label={label}
      viewBox="0 0 350 420"
      strokeLinecap="round"
      strokeLinejoin="round"
      fontFamily={fonts.semibold}
      fontSize={11}
      style={{ position: 'absolute', width: '100%', height: '100%', background: COLORS.sea }}>
      {children}
    </svg>
  );
}

function CampPin({ x, y }: { x: number; y: number }) {
  return (
    <g transform={`translate(${x} ${y})`}>
      <ellipse rx={8} ry={3} fill={palette.navy} opacity={0.25} />
      <path
        d="M0 0C-5-10-15-17-15-28A15 15 0 1 1 15-28C15-17 5-10 0 0Z"
        fill={palette.brandFill}
        stroke={palette.card}
        strokeWidth={2}
      />
      <circle cy={-28} r={5.5} fill={palette.card} />
    </g>
  );
}

/** An imaginary stretch of coast with the camp at its center. */
export function CoastDrawing({ campName }: { campName: string }) {
  return (
    <Drawing label={campName}>
      <path d={SHORELINE} fill="none" stroke={COLORS.shallows} strokeWidth={64} />
      <path
        d={`${SHORELINE}H-600V-200Z`}
        fill={COLORS.land}
        stroke={COLORS.sand}
        strokeWidth={12}
      />
      <path
        d="M40 232L116 246L92 292L26 288Z M-30 48L66 56L50 116L-40 104Z"
        fill={COLORS.park}
        stroke={COLORS.park}
        strokeWidth={8}
      />
      {BUILDINGS.map(([x, y, width, height]) => (
        <rect
          key={`${x},${y}`}
          {...{ x, y, width, height }}
          rx={4}
          fill={COLORS.block}
          transform={`rotate(12 ${x} ${y})`}
        />
      ))}
      <path d={STREETS.join('')} fill="none" stroke={palette.card} strokeWidth={6} />
      <path d={HIGHWAY} fill="none" stroke={palette.card} strokeWidth={13} />
      <path d={HIGHWAY} fill="none" stroke={COLORS.highway} strokeWidth={8} />
      <ellipse cx={312} cy={262} rx={26} ry={17} fill={COLORS.shallows} />
      <ellipse
        cx={312}
        cy={262}
        rx={13}
        ry={7}
        fill={COLORS.park}
        stroke={COLORS.sand}
        strokeWidth={4}
      />
      <text x={42} y={270} fill={COLORS.landLabel}>
        Maribago
      </text>
      <text x={232} y={320} fill={COLORS.seaLabel}>
        Hilutungan Channel
      </text>
      <circle cx={182} cy={214} r={30} fill={palette.brandFill} opacity={0.12} />
      <CampPin x={182} y={214} />
    </Drawing>
  );
}

interface RegionDrawingProps {
  camp: Coordinates;
  campName: string;
  user?: Coordinates;
}

/** East Asia, with the camp and the user at their coordinates. */
export function RegionDrawing({ camp, campName, user }: RegionDrawingProps) {
  const userPoint = user && projectPoint(user);
  return (
    <Drawing label={campName}>
      {LANDMASSES.map((outline) => (
        <polygon
          key={outline}
          points={projectOutline(outline)}
          fill={COLORS.land}
          stroke={COLORS.land}
          strokeWidth={2}
        />
      ))}
      <text x={222} y={250} fill={COLORS.seaLabel}>
        Philippine Sea
      </text>
      <CampPin {...projectPoint(camp)} />
      {userPoint && (
        <g transform={`translate(${userPoint.x} ${userPoint.y})`} fill={palette.blue}>
          <circle r={18} opacity={0.18} />
          <circle r={7} stroke={palette.card} strokeWidth={3} />
        </g>
      )}
    </Drawing>
  );
}
