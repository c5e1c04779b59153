import type { PracticeRecord } from '../practice/practice-schema';
import type { Publication } from '../records/publication';
import {
  FULL_ROUND_HOLE_COUNT,
  type HoleScore,
  ROUND_STAGES,
  type RoundRecord,
} from '../rounds/round-schema';
import { hasScoreAfterNinthHole } from '../rounds/totals';

/** The newer `updatedAt` wins, and a tie keeps `stored`. */
export function pickNewer<Timestamped extends { updatedAt: string }>(
  stored: Timestamped,
  incoming: Timestamped,
): Timestamped {
  return incoming.updatedAt > stored.updatedAt ? incoming : stored;
}

/** `publish: false` wins a tie. The review fields always come from `stored`. */
function mergePublications(stored: Publication, incoming: Publication): Publication {
  const isTie = incoming.publishUpdatedAt === stored.publishUpdatedAt;
  const isIncomingWinner = isTie
    ? !incoming.publish
    : incoming.publishUpdatedAt > stored.publishUpdatedAt;
  const { publish, publishUpdatedAt } = isIncomingWinner ? incoming : stored;
  return {
    publish,
    publishUpdatedAt,
    reviewStatus: stored.reviewStatus,
    reviewReason: stored.reviewReason,
  };
}

function mergeHole(stored: HoleScore, incoming: HoleScore): HoleScore {
  const { par, parUpdatedAt } = incoming.parUpdatedAt > stored.parUpdatedAt ? incoming : stored;
  return { ...pickNewer(stored, incoming), par, parUpdatedAt };
}

export function mergeRounds(stored: RoundRecord, incoming: RoundRecord): RoundRecord {
  const allHoles = [...stored.holes, ...stored.removedHoles];
  for (const [index, incomingHole] of [...incoming.holes, ...incoming.removedHoles].entries()) {
    const storedHole = allHoles[index];
    allHoles[index] = storedHole === undefined ? incomingHole : mergeHole(storedHole, incomingHole);
  }
  const newer = pickNewer(stored, incoming);
  const holeCount = hasScoreAfterNinthHole(allHoles) ? FULL_ROUND_HOLE_COUNT : newer.holeCount;
  const isIncomingStageLater =
    ROUND_STAGES.indexOf(incoming.stage) > ROUND_STAGES.indexOf(stored.stage);
  return {
    ...newer,
    ...mergePublications(stored, incoming),
    stage: isIncomingStageLater ? incoming.stage : stored.stage,
    holeCount,
    holes: allHoles.slice(0, holeCount),
    removedHoles: allHoles.slice(holeCount),
  };
}

export function mergePractices(stored: PracticeRecord, incoming: PracticeRecord): PracticeRecord {
  return { ...pickNewer(stored, incoming), ...mergePublications(stored, incoming) };
}
