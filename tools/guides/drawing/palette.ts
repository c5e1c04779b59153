export const PAPER = '#FAF8F3';
export const INK = '#18201C';
export const DIVIDER = '#E2DED2';
export const STEEL = '#CBD3D0';
export const SKIN = '#D9A47C';

export const DARK_PINE = '#073625';
export const PINE = '#0B4F38';
export const FRINGE = '#176649';
export const TURF = '#26805A';
export const LIGHT_TURF = '#43A070';
export const SAGE = '#8FB596';
export const LIGHT_SAGE = '#B3CDB5';
export const MINT = '#DCE8DD';

export const SAND = '#EADFC2';
export const DARK_SAND = '#CBBB8E';
export const NAVY = '#213550';
export const WATER = '#2F6C9E';
export const SKY = '#B4D4F5';
export const RUST = '#7A3A26';
export const DARK_RUST = '#59281A';

/** BRASS marks targets and measurements. CORAL marks mistakes. */
export const BRASS = '#EFCF7C';
export const DARK_BRASS = '#7F5F16';
export const CORAL = '#FFA08A';
