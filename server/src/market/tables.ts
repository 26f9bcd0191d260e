export interface MarketTables {
  region: {
    code: string;
    level: 1 | 2 | 3;
    parentCode: string | null;
    name: string;
  };
}
