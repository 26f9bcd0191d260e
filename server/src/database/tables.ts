import type {AdTables} from '../ads/tables';
import type {ContentTables} from '../content/tables';
import type {MarketTables} from '../market/tables';

export interface Tables extends MarketTables, ContentTables, AdTables {
  revision: {topic: string; revision: number};
}
