import type {Generated} from 'kysely';

interface Totals {
  showings: Generated<number>;
  taps: Generated<number>;
  reports: Generated<number>;
}

/** Times are ISO strings in UTC, which sort as they should. */
export interface AdTables {
  deviceInstall: {deviceId: string; firstSeen: string};
  ad: Totals & {
    id: string;
    imageUrl: string;
    linkUrl: string;
    altText: string;
    startsAt: string | null;
    endsAt: string | null;
    published: 0 | 1;
    dailyCap: number;
    /** Rises with each edit, so that a save over a newer one is refused. */
    version: number;
  };
  adShowing: Totals & {day: string; deviceId: string; adId: string};
  crashGroup: {
    id: string;
    kind: string;
    stack: string;
    crashes: number;
    firstSeen: string;
    lastSeen: string;
  };
  crashInstall: {groupId: string; deviceId: string};
}
