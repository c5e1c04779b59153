import {
  createCurve,
  getPolarPoint,
  mapRange,
  offsetPoint,
  type Point,
  scatterPoints,
} from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, DARK_RUST, INK, PAPER, PINE, RUST, SAGE, SKY } from '../drawing/palette';
import {
  createArc,
  createCircle,
  createPath,
  createPolyline,
  createRectangle,
} from '../drawing/shapes';
import { createText } from '../drawing/text';
import {
  animateFrames,
  animateProgress,
  easeInOut,
  fadeIn,
  fadeOut,
  getProgress,
  scaleIn,
} from '../drawing/timing';
import { showLabel } from '../layers/annotations';
import { createDimpledBall } from '../layers/balls';
import {
  createBag,
  createBaggedClub,
  createBanana,
  createBottle,
  createGlove,
  createJacket,
  createTeePeg,
  createTowel,
  createUmbrella,
} from '../layers/equipment';
import { createBackdrop, createLandscape, GROUND_Y } from '../layers/landscape';
import { createResultIcon } from '../layers/tally';
import { animateRain } from '../layers/weather';
import type { Storyboard } from '../storyboard';

const BAG_BASE: Point = [190, 630];
const BAG_SCALE = 1.2;
const CLUB_COUNT = 14;

const ROOM = groupLayers(
  createBackdrop(RUST),
  createRectangle([0, 630, 800, 90], { fill: DARK_RUST }),
);
const PACKED_BAG = groupLayers(...mapRange(CLUB_COUNT, createBaggedClub), createBag());
const STANDING_BAG = transformLayers({ at: BAG_BASE, scale: BAG_SCALE }, PACKED_BAG);

/** A checklist in which a copy of each item moves into the bag before its row is ticked. */
function animateChecklist(items: [label: string, icon: Layer][]): Layer {
  const rows = items.map(([label, icon], index) => {
    const start = 0.8 + (index * 6) / items.length;
    const y = 330 + (index - (items.length - 1) / 2) * 140;
    const path = createCurve([440, y], offsetPoint(BAG_BASE, 0, -130), 110);
    return groupLayers(
      transformLayers({ at: path(0), scale: 0.85 }, icon),
      createText(label, [515, y], { align: 'left' }),
      createCircle([748, y], 18, { stroke: PAPER, opacity: 0.6 }),
      animateProgress(start, 1.1, (progress) =>
        transformLayers(
          { at: path(progress), scale: 0.85 * (1 - progress ** 5), degrees: -40 * progress },
          icon,
        ),
      ),
      scaleIn(start + 1, [748, y], createResultIcon(true)),
    );
  });
  return groupLayers(...rows);
}

const SCHEDULE: [time: string, activity: string][] = [
  ['9:00', 'Tee time'],
  ['8:55', 'On the tee'],
  ['8:35', 'Warm up'],
  ['8:25', 'Check in'],
  ['7:45', 'Leave'],
];

const REWINDING_CLOCK = animateFrames((seconds) => {
  const center: Point = [200, 360];
  const minutesBefore = [5, 20, 10, 40].reduce(
    (total, minutes, index) =>
      total + minutes * easeInOut(getProgress(seconds, 1.4 + index * 1.5, 0.9)),
    0,
  );
  return groupLayers(
    createCircle(center, 150, { fill: PAPER, stroke: BRASS, width: 10 }),
    ...mapRange(12, (hour) =>
      createCircle(getPolarPoint(center, 126, hour * 30), hour % 3 === 0 ? 7 : 4, { fill: RUST }),
    ),
    createPolyline([center, getPolarPoint(center, 72, 180 - minutesBefore / 2)], {
      stroke: INK,
      width: 12,
    }),
    createPolyline([center, getPolarPoint(center, 110, -90 - minutesBefore * 6)], {
      stroke: INK,
      width: 7,
    }),
  );
});

export const packTheNightBefore: Storyboard = {
  id: 'pack-the-night-before',
  poster: [
    createPath('M540 80a70 70 0 1 0 52 108a62 62 0 0 1 -52 -108Z', { fill: BRASS }),
    ...scatterPoints({ center: [330, 290], radii: [310, 150] }, 14).map((star) =>
      createCircle(star, 4, { fill: BRASS, opacity: 0.7 }),
    ),
    createRectangle([0, 520, 640, 280], { fill: DARK_RUST }),
    transformLayers({ at: [330, 525], scale: 0.92 }, PACKED_BAG),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'Ten minutes tonight',
      title: 'Count your clubs',
      body: 'Fourteen at most. Check for the putter and every wedge.',
      background: [ROOM],
      animation: [
        transformLayers(
          { at: offsetPoint(BAG_BASE, 50, 0), scale: BAG_SCALE },
          ...mapRange(CLUB_COUNT, (index) =>
            fadeIn(
              0.3 + index * 0.4,
              animateProgress(0.3 + index * 0.4, 0.6, (progress) =>
                transformLayers({ at: [0, -150 * (1 - progress)] }, createBaggedClub(index)),
              ),
            ),
          ),
          createBag(),
        ),
        animateFrames((seconds) =>
          createText(String(Math.floor(CLUB_COUNT * getProgress(seconds, 0.4, 5.6))), [590, 310], {
            size: 190,
            color: BRASS,
          }),
        ),
        createText('in the bag', [590, 430], { font: 'italic', size: 40 }),
      ],
    },
    {
      seconds: 8,
      kicker: 'The small things',
      title: 'Tick it when it goes in',
      body: 'Take as many balls as you lose on a bad day, plus three.',
      background: [ROOM, STANDING_BAG],
      animation: [
        animateChecklist([
          ['Balls', createDimpledBall([0, 0], 42)],
          ['Tees', createTeePeg()],
          ['Two gloves', createGlove()],
          ['Towel', createTowel()],
        ]),
      ],
    },
    {
      seconds: 7,
      kicker: 'Make them yours',
      title: 'Mark every ball',
      body: 'A ball you cannot identify is lost. Give your provisional a different mark.',
      background: [
        createBackdrop(RUST),
        createDimpledBall([230, 340], 135),
        createDimpledBall([570, 340], 135),
      ],
      animation: [
        ...mapRange(3, (index) =>
          scaleIn(
            1.2 + index * 0.5,
            [185 + index * 45, 340],
            createCircle([0, 0], 13, { fill: PINE }),
          ),
        ),
        animateFrames((seconds) => {
          const circleProgress = getProgress(seconds, 3.6, 1.6);
          const travelX =
            140 +
            135 * getProgress(seconds, 0.7, 1.5) +
            250 * easeInOut(getProgress(seconds, 2.6, 0.9));
          const tip = getPolarPoint([travelX + 45, 340], 45, 180 + 360 * circleProgress);
          return groupLayers(
            fadeIn(
              3.5,
              createArc([570, 340], 45, [180, 180 + 359.9 * circleProgress], {
                stroke: PINE,
                width: 12,
              }),
            ),
            fadeOut(
              5.6,
              transformLayers(
                { at: tip, degrees: 28 },
                createPath('M0 0L-13 -36H13Z', { fill: INK }),
                createRectangle([-19, -240, 38, 206], { fill: PINE, stroke: SAGE }, 10),
              ),
            ),
          );
        }),
        fadeIn(2.3, createText('First ball', [230, 530])),
        fadeIn(5, createText('Provisional', [570, 530])),
      ],
    },
    {
      seconds: 8,
      kicker: 'The forecast',
      title: 'Pack for the last hole too',
      body: 'Read it hour by hour. A round is long enough for the weather to turn.',
      background: [createLandscape('dawn')],
      animation: [
        animateProgress(0, 6, (progress) =>
          createCircle([560, 330 - 150 * progress], 66, { fill: BRASS }),
        ),
        animateProgress(2.4, 2.4, (opacity) =>
          transformLayers({ opacity }, createLandscape('storm'), animateRain()),
        ),
        transformLayers(
          { at: [300, GROUND_Y], scale: 0.7 },
          scaleIn(4.4, [0, -500], transformLayers({ scale: 1.2 }, createUmbrella())),
          PACKED_BAG,
        ),
        scaleIn(5.2, [560, 430], transformLayers({ scale: 1.6 }, createJacket())),
        ...['9:00', '10:00', '11:00', '12:00', '1:00'].map((time, index) =>
          showLabel(0.3 + index * 1.3, time, [120 + index * 140, 645], index < 2 ? BRASS : SKY),
        ),
      ],
    },
    {
      seconds: 8,
      kicker: 'Food and water',
      title: 'Eat before you are hungry',
      body: 'Sip on every tee. Have a snack at about the 5th, 10th and 14th.',
      background: [createBackdrop(RUST)],
      animation: mapRange(18, (index) => {
        const center: Point = [105 + (index % 6) * 118, 135 + Math.floor(index / 6) * 200];
        const isSnackHole = [5, 10, 14].includes(index + 1);
        return groupLayers(
          createCircle(center, 50, { fill: DARK_RUST }),
          createText(String(index + 1), offsetPoint(center, 0, 80), {
            color: isSnackHole ? BRASS : PAPER,
          }),
          scaleIn(
            0.5 + index * 0.33,
            center,
            transformLayers(
              { scale: isSnackHole ? 0.85 : 0.5 },
              isSnackHole ? createBanana() : createBottle(),
            ),
          ),
        );
      }),
    },
    {
      seconds: 9,
      kicker: 'The alarm',
      title: 'Work back from the tee',
      body: 'Allow for the warm-up, the check-in, the drive and ten spare minutes.',
      background: [createBackdrop(RUST)],
      animation: [
        REWINDING_CLOCK,
        ...SCHEDULE.map(([time, activity], index) =>
          fadeIn(
            0.5 + index * 1.5,
            createText(time, [520, 160 + index * 100], { size: 48, color: BRASS, align: 'right' }),
            createText(activity, [545, 162 + index * 100], { align: 'left', size: 38 }),
          ),
        ),
      ],
    },
  ],
};
