import type { ClubFields } from './club-schema';

export const STANDARD_CLUBS: ClubFields[] = [
  { name: 'Driver', type: 'driver', loft: 10.5 },
  { name: '3 wood', type: 'wood', loft: 15 },
  { name: '4 hybrid', type: 'hybrid', loft: 22 },
  { name: '5 iron', type: 'iron', loft: 25 },
  { name: '6 iron', type: 'iron', loft: 28 },
  { name: '7 iron', type: 'iron', loft: 32 },
  { name: '8 iron', type: 'iron', loft: 36 },
  { name: '9 iron', type: 'iron', loft: 41 },
  { name: 'Pitching wedge', type: 'wedge', loft: 46 },
  { name: 'Gap wedge', type: 'wedge', loft: 51 },
  { name: 'Sand wedge', type: 'wedge', loft: 56 },
  { name: 'Putter', type: 'putter', loft: null },
];
