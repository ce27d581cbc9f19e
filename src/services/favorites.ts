export interface Favorite {
  routeId: string;
  addedAt: string;
}

export function withStarToggled(favorites: readonly Favorite[], starred: Favorite): Favorite[] {
  const others = favorites.filter(({ routeId }) => routeId !== starred.routeId);
  return others.length < favorites.length ? others : [...favorites, starred];
}
