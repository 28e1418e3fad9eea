import { getCableCar } from "@toposcope/shared/api";

import { useCachedQuery } from "../useCachedQuery";

export function useCableCar(id: string) {
  return useCachedQuery([`/cable-cars/${id}`], (client) => getCableCar({ client, path: { id } }));
}
