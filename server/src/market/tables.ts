import type {Category} from '@sba/core';
import type {Generated} from 'kysely';

export type SnapshotSource = 'file' | 'service';

/** Moments are milliseconds since 1970. */
export interface MarketTables {
  region: {
    code: string;
    level: 1 | 2 | 3;
    parentCode: string | null;
    name: string;
    /** 1 once the service's lists have dropped the code. */
    retired: Generated<0 | 1>;
  };
  /** When the service last listed a region's parts; '' stands for the country. */
  regionList: {parentCode: string; listedAt: number};
  category: Category;
  snapshot: {
    dongCode: string;
    dataDate: string;
    totalStores: number;
    fetchedAt: number;
    source: SnapshotSource;
    /** JSON */
    sectors: string;
    /** JSON */
    subCategories: string;
  };
  /** Who is fetching a dong or district, and when that last succeeded. */
  build: {
    code: string;
    owner: string;
    leasedUntil: number;
    pagesDone: number;
    pagesTotal: number;
    finishedAt: number | null;
  };
  /** Calls made to the service on one Korean calendar day. */
  serviceDay: {day: string; calls: number; quotaSpent: 0 | 1};
  /** A run of `sba refresh` that has not reached its end. */
  refreshRun: {target: string; startedAt: number};
}
