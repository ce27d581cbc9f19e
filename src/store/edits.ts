import { withStarToggled } from '../services/favorites';
import type { Hike, HikeDetails } from '../services/hike';
import type { Filters } from '../services/routeList';
import type { Settings } from '../services/settings';
import { change } from './change';

const now = () => new Date().toISOString();

export const changeHikes = (update: (hikes: readonly Hike[]) => Hike[]) =>
  change('hikes', (hikes) => ({ ...hikes, readable: Object.freeze(update(hikes.readable)) }));

/** Adds the hike, or edits it if the id is known. Saving one form twice therefore adds one hike. */
export const saveHike = (id: string, details: HikeDetails) =>
  changeHikes((hikes) => {
    const updatedAt = now();
    return hikes.some((hike) => hike.id === id)
      ? hikes.map((hike) => (hike.id === id ? { ...hike, ...details, updatedAt } : hike))
      : [...hikes, { id, ...details, createdAt: updatedAt, updatedAt }];
  });

export const deleteHike = (id: string) =>
  changeHikes((hikes) => hikes.filter((hike) => hike.id !== id));

export const toggleFavorite = (routeId: string) =>
  change('favorites', (favorites) => ({
    ...favorites,
    readable: withStarToggled(favorites.readable, { routeId, addedAt: now() }),
  }));

/** Pass a function where the change depends on the present value: quick taps then add up. */
export const changeSettings = (
  update: Partial<Settings> | ((settings: Settings) => Partial<Settings>),
) =>
  change('settings', (settings) => ({
    ...settings,
    ...(typeof update === 'function' ? update(settings) : update),
  }));

export const changeFilters = (update: (filters: Filters) => Partial<Filters>) =>
  changeSettings(({ filters }) => ({ filters: { ...filters, ...update(filters) } }));
