import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { achievementsOf, type Achievement } from '../services/achievements';
import { ROUTES_BY_ID } from '../services/catalogue';
import { EARLIEST_DATE } from '../services/dates';
import { computeGrowth } from '../services/growth';
import type { Hike } from '../services/hike';
import { logbookOf } from '../services/logbook';
import { recentRoutesOf } from '../services/recentRoutes';
import { filterRoutes, sortRoutes } from '../services/routeList';
import { suggestionsOf } from '../services/suggestions';
import type { AppState } from './store';

export const selectIsLoaded = (state: AppState) => state.saved.isLoaded;
export const selectDamage = (state: AppState) => state.saved.damage;
export const selectSavedData = (state: AppState) => state.saved.data;
export const selectHikes = (state: AppState) => state.saved.data.hikes.readable;
export const selectUnreadableCount = (state: AppState) => state.saved.data.hikes.unreadable.length;
export const selectFavorites = (state: AppState) => state.saved.data.favorites.readable;
export const selectSettings = (state: AppState) => state.saved.data.settings;
export const selectFilters = (state: AppState) => selectSettings(state).filters;
export const selectSort = (state: AppState) => selectSettings(state).sort;
export const selectLanguageChoice = (state: AppState) => selectSettings(state).language;

export const selectLastBackupAt = (state: AppState) => selectSettings(state).lastBackupAt;

export const selectGoal = (state: AppState) =>
  ROUTES_BY_ID.get(selectSettings(state).goalRouteId ?? '');

export const selectNeedsOnboarding = (state: AppState) =>
  !selectSettings(state).onboardingDone && !selectHikes(state).length;

export const growthOfLog = weakMapMemoize((hikes: readonly Hike[]) => computeGrowth(hikes));

export const selectGrowth = (state: AppState) => growthOfLog(selectHikes(state));
export const selectStanding = (state: AppState) => selectGrowth(state).current;

export const selectSuggestions = createSelector([selectGrowth], (growth) => suggestionsOf(growth));
export const selectAchievements = createSelector([selectGrowth], achievementsOf);
export const selectLogbook = createSelector([selectGrowth], logbookOf);
export const selectRecentRoutes = createSelector([selectHikes], recentRoutesOf);

export const selectHikeCountSinceBackup = createSelector(
  [selectHikes, selectLastBackupAt],
  (hikes, lastBackupAt) => hikes.filter((hike) => hike.updatedAt > (lastBackupAt ?? '')).length,
);

export const selectFavoriteIds = createSelector(
  [selectFavorites],
  (favorites) => new Set(favorites.map(({ routeId }) => routeId)),
);

export const selectListedRoutes = createSelector(
  [selectFilters, selectSort, selectGrowth, selectFavoriteIds],
  (filters, sort, growth, favoriteIds) =>
    sortRoutes(filterRoutes(filters, growth, favoriteIds), sort),
);

/** The earned ones first. */
export const selectMilestones = createSelector([selectAchievements], (cards) =>
  cards
    .filter((card) => card.kind !== 'firstSummit')
    .sort((a, b) => Number(!a.achievedOn) - Number(!b.achievedOn)),
);

/** The latest earned first, then the locked ones in the catalogue's order. */
export const selectFirstSummitCards = createSelector([selectAchievements], (cards) => {
  const timeOf = ({ achievedOn }: Achievement) => Date.parse(achievedOn ?? EARLIEST_DATE);
  return cards.filter((card) => card.kind === 'firstSummit').sort((a, b) => timeOf(b) - timeOf(a));
});
