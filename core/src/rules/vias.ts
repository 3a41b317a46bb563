export const MAX_VIAS = 3;

interface Place {
  id: string;
  lat: number;
  lng: number;
}

/** Adds a via place where it falls on the way from the origin to the destination. */
export function withVia<Kind extends Place>(origin: Kind, dest: Kind, vias: Kind[], added: Kind) {
  const eastWest = Math.cos((origin.lat * Math.PI) / 180) ** 2;
  const progress = ({lat, lng}: Place) =>
    lat * (dest.lat - origin.lat) + lng * (dest.lng - origin.lng) * eastWest;
  return [...vias.filter(({id}) => id !== added.id), added].sort(
    (one, other) => progress(one) - progress(other),
  );
}
