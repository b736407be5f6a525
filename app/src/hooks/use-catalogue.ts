import {useEffect, useEffectEvent, useMemo, useState, useSyncExternalStore} from 'react';
import type {CatalogueSearch} from '../sync/catalogue-index';
import {useData} from './use-data';
import {useRefreshing} from './use-refreshing';
import {useUser} from './use-session';

/** A list lays out every item that it is given, so it gets the matches a few screens at a time. */
const PARTS_AT_A_TIME = 50;

/** A salesman names the shop that he is buying for. */
interface Buyer {
  regionId: string;
  retailerId?: string;
}

/** A region's catalogue, opened from the device and searched there. It fits `PagedList`. */
export function useCatalogue({regionId, retailerId}: Buyer, {q, category}: CatalogueSearch = {}) {
  const catalogue = useData().catalogueOf(useUser().id, regionId);
  const {parts, edition, busy, error} = useSyncExternalStore(
    catalogue.subscribe,
    catalogue.getState,
  );
  useEffect(() => {
    void catalogue.refresh(retailerId);
  }, [catalogue, retailerId]);
  const [shown, setShown] = useState({q, category, count: PARTS_AT_A_TIME});
  const limit = shown.q === q && shown.category === category ? shown.count : PARTS_AT_A_TIME;
  const items = useMemo(() => parts?.search({q, category}, limit), [parts, q, category, limit]);
  return {
    items,
    categories: parts?.categories ?? [],
    find: (productId: string) => parts?.find(productId),
    /** Set once the whole catalogue is here. Only then does a part that is missing mean withdrawn. */
    pricesAsOf: edition?.asOf,
    error,
    loadingMore: busy && !!parts && !edition,
    loadMore() {
      if (items?.length === limit) setShown({q, category, count: limit + PARTS_AT_A_TIME});
    },
    ...useRefreshing(() => catalogue.refresh(retailerId), busy),
  };
}

/** Keeps the prices of all of a salesman's shops on the device, for markets without signal. */
export function useCataloguesOf(shops: readonly {id: string; regionId: string | null}[] = []) {
  const {catalogueOf} = useData();
  const user = useUser();
  const shopByRegion = new Map(shops.map(shop => [shop.regionId, shop.id]));

  async function refreshInTurn() {
    for (const [regionId, retailerId] of shopByRegion) {
      if (regionId) await catalogueOf(user.id, regionId).refresh(retailerId);
    }
  }

  const onNewRegions = useEffectEvent(refreshInTurn);
  const regions = Array.from(shopByRegion.keys()).sort().join();
  useEffect(() => {
    void onNewRegions();
  }, [regions]);
  useRefreshing(refreshInTurn, false);
}
