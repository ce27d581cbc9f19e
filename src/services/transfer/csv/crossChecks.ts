import { ROUTES_BY_ID } from '../../catalogue';
import { plain } from '../../spelling';
import type { Ambiguity } from '../parseResult';
import { CHECK_MARK } from './cellValues';
import type { DataRow } from './table';

// These checks compare an assumed value with the other cells of its row.

const RETREAT_MENTION =
  /撤退|敗退|断念|引き?返|未登頂|登頂(でき|せ|なら)ず|retreat|turned (back|around)|\bdnf\b/i;
const LEADING_CHECK_MARK = new RegExp(`^${CHECK_MARK}`);
const MAX_HEIGHT_DIFFERENCE_M = 200;
const METRES_PER_FOOT = 0.3048;

/** True if the outcome column uses check marks, so that an empty cell may mean "no summit". */
export const hasOutcomeCheckMarks = (rows: readonly DataRow[]) =>
  rows.some((row) => LEADING_CHECK_MARK.test(row.getText('outcome')));

/** For a row without an outcome, returns an ambiguity if the default of "summit" is doubtful. */
export function checkDefaultOutcome(row: DataRow, usesCheckMarks: boolean): Ambiguity | undefined {
  const mention = RETREAT_MENTION.exec(row.cells.join(' '));
  if (mention) return { cause: 'retreatMentioned', cellText: mention[0] };
  return usesCheckMarks ? { cause: 'outcomeUnmarked' } : undefined;
}

/** Returns an ambiguity if the height cell suggests another mountain with the same name. */
export function checkSummitHeight(row: DataRow, routeId: string): Ambiguity | undefined {
  const route = ROUTES_BY_ID.get(routeId);
  const cellText = row.getText('height');
  const height = parseFloat(plain(cellText).replace(/[,. ](?=\d{3})/, ''));
  if (!route || !height) return undefined;

  const isMatch = [height, height * METRES_PER_FOOT].some(
    (heightM) => Math.abs(heightM - route.maxAltitudeM) <= MAX_HEIGHT_DIFFERENCE_M,
  );
  return isMatch ? undefined : { cause: 'otherHeight', cellText };
}
